import { Portal, PortalHost } from '@gorhom/portal';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useId,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useInView } from '../../hooks/useInView';
import { useFocusWhile } from '../../platform/input/focus';
import { KeyboardAvoidingView } from '../../platform/input/keyboard';
import { colors, radius, space } from '../../theme';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

const HostName = createContext<string | undefined>(undefined);

/** Draws its children's dialogs over them, and so under whatever the root stacks above. */
export function DialogLayer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const name = useId();
  return (
    <HostName value={name}>
      {children}
      <PortalHost name={name} />
    </HostName>
  );
}

type CardProps = { title: string; inView: boolean; children: ReactNode };

function Card({ title, inView, children }: CardProps): ReactElement {
  const card = useFocusWhile(inView);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, !inView && styles.hidden]}
    >
      <View
        ref={card}
        role="dialog"
        aria-modal
        aria-label={title}
        style={styles.dialog}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

type Props = { title: string; onClose: () => void; children: ReactNode };

/**
 * Open while it is rendered. It is drawn by the nearest layer, since a native modal would
 * cover a ringing call. Its children get there a render late, so a form in it must keep its
 * state in one of those children, or the caret jumps.
 */
export function DialogFrame({ title, onClose, children }: Props): ReactElement {
  // Wrap-up can open over a screen with a dialog, which then waits with what was typed in it.
  const inView = useInView();
  useBackButton(inView, onClose);
  // The layer would otherwise draw one dialog in the card of the one before.
  const key = useId();
  return (
    <Portal hostName={useContext(HostName)}>
      <Card key={key} title={title} inView={inView}>
        {children}
      </Card>
    </Portal>
  );
}

type BodyProps = { title: string; footer?: ReactNode; children: ReactNode };

/** What a `DialogFrame` holds. The footer stays in view while the rest scrolls. */
export function DialogBody({
  title,
  footer,
  children,
}: BodyProps): ReactElement {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Text variant="title" role="heading">
          {title}
        </Text>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

export function Dialog({ title, onClose, children }: Props): ReactElement {
  return (
    <DialogFrame title={title} onClose={onClose}>
      <DialogBody title={title}>{children}</DialogBody>
    </DialogFrame>
  );
}

/** A dialog's row of buttons, the main one last. */
export function DialogActions({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

type ConfirmProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
};

/** A request that has gone cannot be called back, so nothing offers to cancel while it is `busy`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  error,
  onConfirm,
  onClose,
}: ConfirmProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={() => !busy && onClose()}>
      {message ? <Text color="label">{message}</Text> : null}
      <ErrorBanner error={error} style={styles.error} />
      <DialogActions>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('cancel')}
          disabled={busy}
          onPress={onClose}
        />
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={onConfirm}
        />
      </DialogActions>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  hidden: { display: 'none' },
  dialog: {
    width: '90%',
    maxWidth: 480,
    maxHeight: '88%',
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  content: { gap: space.lg, padding: space.xl },
  footer: {
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  error: { borderRadius: radius.control },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
});
