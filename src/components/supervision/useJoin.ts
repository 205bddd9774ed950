import { useTranslation } from 'react-i18next';
import { joinCall } from '../../api/supervision';
import {
  type Action,
  useAppDispatch,
  useListChange,
  useToast,
} from '../../hooks';
import { requestCapture } from '../../store/device';

/** Joins a live call. The call screen opens by itself, with the seat. */
export function useJoin(): Action<[sessionId: string]> {
  const { t } = useTranslation('supervision');
  const dispatch = useAppDispatch();
  const toast = useToast();
  return useListChange('LiveCalls', async sessionId => {
    if (await dispatch(requestCapture())) {
      await joinCall(sessionId);
    } else {
      toast(t('live.blocked'));
    }
  });
}
