import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../client/duration';
import { putAfterWrapUp } from '../api/desk';
import {
  Banner,
  ErrorBanner,
  Header,
  Screen,
  StatusBadge,
  Toggle,
} from '../components/kit';
import { RecordForm } from '../components/records/RecordForm';
import { StoryBeside } from '../components/records/StoryBeside';
import { WrapUpCountdown } from '../components/records/WrapUpCountdown';
import { useAction, useAppSelector, useMe } from '../hooks';
import { BLANK_DRAFT } from '../hooks/useDraft';
import type { ScreenProps } from '../navigation/routes';
import { selectOnline, selectStatus, selectWrapUp } from '../store/selectors';
import { shownName } from '../utils/shownName';

/** It stays open when the time runs out, so that nobody is cut off in mid-sentence. */
export function WrapUpScreen({
  navigation,
  route,
}: ScreenProps<'WrapUp'>): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const { sessionId, partyName, durationSec, dropped } = route.params;
  const { afterWrapUp } = useMe();
  const status = useAppSelector(selectStatus);
  const online = useAppSelector(selectOnline);
  const wrapUp = useAppSelector(selectWrapUp);
  const running = online && wrapUp?.sessionId === sessionId ? wrapUp : null;
  const dialledWhile = afterWrapUp === 'available' && running?.dialledWhile;
  const isErased = running?.partyName === '';
  const name = shownName(isErased ? '' : partyName);
  const chooseAfter = useAction(putAfterWrapUp);

  function leave(): void {
    if (!navigation.isFocused()) {
      return;
    }
    // A form that the call interrupted comes first, since going Home would close it.
    if (navigation.getState().routes.at(-2)?.name === 'Tabs') {
      navigation.popTo('Tabs', { screen: 'Home' });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <Header
        title={t('wrapUp.title')}
        subtitle={
          durationSec === undefined
            ? name
            : `${name} · ${formatDuration(durationSec)}`
        }
        onBack={navigation.goBack}
      >
        {running ? (
          <WrapUpCountdown endsAt={running.endsAt} />
        ) : (
          <StatusBadge status={status} />
        )}
      </Header>
      {dropped && <Banner text={t('wrapUp.dropped')} />}
      {dialledWhile && dialledWhile !== 'available' && (
        <Banner
          text={t('wrapUp.dialledWhile', {
            status: t(`common:status.${dialledWhile}`),
          })}
        />
      )}
      <ErrorBanner
        error={chooseAfter.error}
        onRetry={chooseAfter.retry}
        onDismiss={chooseAfter.clear}
      />
      <StoryBeside sessionId={sessionId}>
        <RecordForm
          key={sessionId}
          sessionId={sessionId}
          partyName={partyName}
          isErased={isErased}
          start={{ ...BLANK_DRAFT, outcome: dropped ? 'dropped' : null }}
          onDone={leave}
        >
          {running && (
            <Toggle
              label={t('wrapUp.goAway')}
              value={afterWrapUp === 'away'}
              onChange={away => chooseAfter.run(away ? 'away' : 'available')}
            />
          )}
        </RecordForm>
      </StoryBeside>
    </Screen>
  );
}
