import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../../protocol/sessions';
import { askForHelp, cancelHelp } from '../../api/supervision';
import { useAction } from '../../hooks';
import { Banner, ErrorBanner, ListRow } from '../kit';

type Props = { session: Session };

export function AskForHelp({ session }: Props): ReactElement | null {
  const { t } = useTranslation('supervision');
  const ask = useAction(() => askForHelp(session.id));
  return session.helpAsked ? null : (
    <>
      <ListRow
        icon="hand-left-outline"
        title={t('help.ask')}
        subtitle={t('help.askHint')}
        disabled={ask.busy}
        onPress={() => ask.run()}
      />
      <ErrorBanner error={ask.error} onDismiss={ask.clear} />
    </>
  );
}

/** Above the video, until a supervisor joins. */
export function HelpAsked({ session }: Props): ReactElement | null {
  const { t } = useTranslation('supervision');
  const cancel = useAction(() => cancelHelp(session.id));
  return session.helpAsked ? (
    <>
      <Banner
        icon="hand-left-outline"
        text={t('help.asked')}
        actions={[
          {
            label: t('help.cancel'),
            busy: cancel.busy,
            onPress: () => cancel.run(),
          },
        ]}
      />
      <ErrorBanner error={cancel.error} onDismiss={cancel.clear} />
    </>
  ) : null;
}
