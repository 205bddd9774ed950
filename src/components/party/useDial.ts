import { useTranslation } from 'react-i18next';
import type { NewOutboundCall } from '../../../protocol/sessions';
import { placeCall } from '../../api/sessions';
import { type Action, useAction, useAppDispatch, useToast } from '../../hooks';
import { requestCapture } from '../../store/device';

/** Calls a contact or a colleague. The dialling view opens by itself, with the seat. */
export function useDial(): Action<[NewOutboundCall]> {
  const { t } = useTranslation('party');
  const dispatch = useAppDispatch();
  const toast = useToast();
  return useAction(async callee => {
    if (await dispatch(requestCapture())) {
      await placeCall(callee);
    } else {
      toast(t('dial.blocked'));
    }
  });
}
