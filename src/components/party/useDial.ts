import { useTranslation } from 'react-i18next';
import type { NewOutboundCall } from '../../../protocol/sessions';
import { placeCall } from '../../api/sessions';
import { type Action, useAction, useAppDispatch } from '../../hooks';
import { prepareForCall } from '../../store/device';

/** Calls a contact or a colleague. The dialling view opens by itself, with the seat. */
export function useDial(): Action<[NewOutboundCall]> {
  const { t } = useTranslation('party');
  const dispatch = useAppDispatch();
  return useAction(async callee => {
    if (await dispatch(prepareForCall(t('dial.blocked')))) {
      await placeCall(callee);
    }
  });
}
