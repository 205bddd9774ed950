import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../../protocol/callAddress';
import type { Contact } from '../../../protocol/contacts';
import type { SendTo } from '../../../protocol/sessions';
import {
  Button,
  Dialog,
  DialogActions,
  ErrorBanner,
  Labelled,
  Text,
} from '../kit';
import { LanguagePicker } from '../party/LanguagePicker';
import { SendToPicker } from '../party/SendToPicker';
import { useDial } from '../party/useDial';

type Props = { contact: Contact; onEdit: () => void; onClose: () => void };

export function ContactCard({ contact, onEdit, onClose }: Props): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  const dial = useDial();
  const [language, setLanguage] = useState<string>();
  const [sendTo, setSendTo] = useState<SendTo>();
  const facts = [
    [t('contact.callAddress'), formatAddress(contact.callAddress)],
    [t('contact.organisation'), contact.organisation],
    [t('email'), contact.email],
    [t('contact.notes'), contact.notes],
  ] as const;

  return (
    <Dialog title={contact.name} onClose={onClose}>
      {facts.map(([label, value]) =>
        value ? (
          <Labelled key={label} label={label}>
            <Text selectable numberOfLines={8}>
              {value}
            </Text>
          </Labelled>
        ) : null,
      )}
      {contact.email && contact.email !== contact.callAddress ? (
        <SendToPicker value={sendTo} onChange={setSendTo} />
      ) : null}
      <LanguagePicker value={language} onChange={setLanguage} />
      <ErrorBanner error={dial.error} />
      <DialogActions>
        <Button variant="text" label={t('common:close')} onPress={onClose} />
        <Button variant="secondary" label={t('common:edit')} onPress={onEdit} />
        <Button
          icon="videocam"
          label={t('contacts.call')}
          busy={dial.busy}
          onPress={async () =>
            (await dial.run({ contactId: contact.id, language, sendTo })) &&
            onClose()
          }
        />
      </DialogActions>
    </Dialog>
  );
}
