import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CallRequest } from '../../../protocol/queue';
import type { Agent } from '../../../protocol/roster';
import {
  assignCall,
  moveToFront,
  removeWaitingCall,
} from '../../api/supervision';
import { useListChange, useToast } from '../../hooks';
import { space } from '../../theme';
import { SearchedColleagues } from '../contacts/SearchedColleagues';
import { ActionDialog } from '../form/ActionDialog';
import { Button, Dialog, DialogFrame, ErrorBanner, Text } from '../kit';

type Props = { request: CallRequest; onClose: () => void };

function AssignDialog({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation(['supervision', 'common']);
  const toast = useToast();
  const title = t('waiting.assignTitle', { name: request.customerName });
  const assign = useListChange('Queue', async ({ id, displayName }: Agent) => {
    await assignCall(request.id, id);
    toast(t('waiting.sent', { name: displayName }));
    onClose();
  });
  return (
    <DialogFrame title={title} onClose={onClose}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      <ErrorBanner error={assign.error} />
      <View style={styles.list}>
        <SearchedColleagues
          renderAction={agent => (
            <Button
              variant="secondary"
              label={t('waiting.send')}
              accessibilityLabel={t('waiting.sendNamed', {
                name: agent.displayName,
              })}
              disabled={agent.status !== 'available' || assign.busy}
              onPress={() => assign.run(agent)}
            />
          )}
        />
      </View>
      <Button
        variant="text"
        label={t('common:close')}
        onPress={onClose}
        style={styles.close}
      />
    </DialogFrame>
  );
}

/** What a supervisor can do with a call that is waiting. */
export function WaitingCallMenu({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation(['supervision', 'common']);
  const toast = useToast();
  const { id, customerName: name } = request;
  const [step, setStep] = useState<'assign' | 'remove' | null>(null);
  const remove = useListChange('Queue', () => removeWaitingCall(id));
  const front = useListChange('Queue', async () => {
    await moveToFront(id);
    toast(t('waiting.moved', { name }));
    onClose();
  });

  if (step === 'assign') {
    return <AssignDialog request={request} onClose={onClose} />;
  }
  if (step === 'remove') {
    return (
      <ActionDialog
        title={t('waiting.removeTitle', { name })}
        message={t('waiting.removeMessage')}
        confirmLabel={t('waiting.removeConfirm')}
        action={remove}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={name} onClose={onClose}>
      <ErrorBanner error={front.error} />
      <Button
        variant="secondary"
        label={t('waiting.front')}
        busy={front.busy}
        onPress={() => front.run()}
      />
      <Button
        variant="secondary"
        label={t('waiting.assign')}
        onPress={() => setStep('assign')}
      />
      <Button
        variant="secondary"
        label={t('waiting.remove')}
        onPress={() => setStep('remove')}
      />
      <Button variant="text" label={t('common:close')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingTop: space.xl },
  list: { height: 400, flexShrink: 1 },
  close: { margin: space.md },
});
