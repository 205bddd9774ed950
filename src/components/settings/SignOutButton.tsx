import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useAppDispatch, useAppSelector } from '../../hooks';
import { signOut, signOutEverywhere } from '../../store/auth';
import { countUnsent } from '../../store/notes';
import { ActionDialog } from '../form/ActionDialog';
import { Button } from '../kit';

type Props = Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'icon'
> & {
  everywhere?: boolean;
};

/** Asks first if that leaves unsent notes behind, or reaches other devices. */
export function SignOutButton({ everywhere, ...look }: Props): ReactElement {
  const { t } = useTranslation('desk', { keyPrefix: 'signOut' });
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => countUnsent(state.notes));
  const [asking, setAsking] = useState(false);
  const leave = useAction(() =>
    dispatch(everywhere ? signOutEverywhere() : signOut()),
  );
  const warnings = [
    everywhere && t('everywhere'),
    count > 0 && t('unsent', { count }),
  ].filter(Boolean);

  return (
    <>
      <Button
        {...look}
        onPress={() => (warnings.length > 0 ? setAsking(true) : leave.run())}
      />
      {asking && (
        <ActionDialog
          title={t(everywhere ? 'everywhereTitle' : 'unsentTitle')}
          message={warnings.join('\n\n')}
          confirmLabel={t(everywhere ? 'everywhereConfirm' : 'unsentConfirm')}
          action={leave}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
