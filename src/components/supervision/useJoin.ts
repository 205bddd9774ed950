import { useTranslation } from 'react-i18next';
import { joinCall } from '../../api/supervision';
import { type Action, useAppDispatch, useListChange } from '../../hooks';
import { prepareForCall } from '../../store/device';

/** Joins a live call. The call screen opens by itself, with the seat. */
export function useJoin(): Action<[sessionId: string]> {
  const { t } = useTranslation('supervision');
  const dispatch = useAppDispatch();
  return useListChange('LiveCalls', async sessionId => {
    if (await dispatch(prepareForCall(t('live.blocked')))) {
      await joinCall(sessionId);
    }
  });
}
