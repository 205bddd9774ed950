import { calendarOutline, timeOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { matchLanguage } from '../../locales/languages';
import type { Welcome } from '../../protocol/links';
import type { LinkRequest, VisitorPass } from '../../protocol/queue';
import { type Address, topicIdFor } from '../address';
import { engine } from '../engine';
import { DeviceCheck } from '../entry/DeviceCheck';
import { Fetched } from '../entry/Fetched';
import { TopicField } from '../entry/TopicField';
import { useBackStep } from '../entry/useBackStep';
import { ClosedPage } from '../hours';
import { request } from '../http';
import { currentLanguage, languages, suggestLanguage } from '../language';
import { formatMoment } from '../moment';
import { t } from '../strings';
import { ActionButton } from '../ui/ActionButton';
import { Message } from '../ui/Message';
import { Nothing, onDemand } from '../ui/onDemand';
import { Sheet } from '../ui/Sheet';
import { Title } from '../ui/Title';

const CalendarLink = onDemand(
  async () => (await import('./CalendarLink')).CalendarLink,
  { Pending: Nothing, Failed: Nothing },
);

type Props = {
  address: Address;
  link: string;
  onQueued: (pass: VisitorPass) => void;
};

function appointmentLine({ startsAt, agentName }: Welcome): string {
  const time = formatMoment(startsAt ?? 0);
  return agentName
    ? t('appointmentWith', { time, agent: agentName })
    : t('appointmentAt', { time });
}

function Steps({
  address,
  link,
  onQueued,
  welcome,
  reload,
}: Props & { welcome: Welcome; reload: () => void }): JSX.Element {
  const { slug, channel, topic } = address;
  const { id, name, items, early, startsAt, organisationName } = welcome;
  const [skillId, setSkillId] = useState(topicIdFor(items, topic));
  const [step, setStep] = useState<'first' | 'topic' | 'check'>('first');
  const [retryKey] = useState(() => crypto.randomUUID());
  const leaveCheck = useCallback(() => {
    engine.setPreview(false);
    setStep('first');
  }, []);
  const goBack = useBackStep(step !== 'first', leaveCheck);
  const greeting = t('hello', { name });

  async function join(): Promise<void> {
    // Someone whose own language the page lacks did not choose the one that it is in.
    const own = welcome.language;
    const language =
      own && !matchLanguage([own], languages) ? own : currentLanguage();
    const body: LinkRequest = { link, skillId, channel, retryKey, language };
    onQueued(await request('POST', `/orgs/${slug}/requests`, { body }));
  }

  if (items.length === 0) {
    return (
      <Message
        icon={timeOutline}
        title={t('closedTitle')}
        text={t('closedText')}
      />
    );
  }
  if (items.every(({ closed }) => closed)) {
    return (
      <ClosedPage topics={items} address={address} link={link} onDue={reload} />
    );
  }
  if (step === 'first' && early && startsAt !== null) {
    return (
      <Message
        icon={calendarOutline}
        title={greeting}
        text={appointmentLine(welcome)}
      >
        <button class="button primary" onClick={() => setStep('topic')}>
          {t('checkTitle')}
        </button>
        <CalendarLink
          id={id}
          organisation={organisationName}
          startsAt={startsAt}
        />
        <p class="hint">{t('comeBack')}</p>
      </Message>
    );
  }
  if (items.length > 1 && step !== 'check') {
    return (
      <>
        <Title text={greeting} />
        <TopicField topics={items} value={skillId} onChange={setSkillId} />
        <div class="actions">
          <button
            class="button primary"
            disabled={!skillId}
            onClick={() => setStep('check')}
          >
            {t('continue')}
          </button>
        </div>
      </>
    );
  }
  const back = step !== 'first' && (
    <button class="button" onClick={goBack}>
      {t('back')}
    </button>
  );
  const chosen = items.find(each => each.id === skillId);
  if (chosen?.closed) {
    return (
      <ClosedPage
        topics={[chosen]}
        name={chosen.name}
        address={address}
        link={link}
        onDue={reload}
      >
        {back}
      </ClosedPage>
    );
  }
  return (
    <DeviceCheck title={greeting} text={t('checkText')}>
      <ActionButton label={t(early ? 'waitHere' : 'joinQueue')} act={join} />
      {back}
    </DeviceCheck>
  );
}

/** A personal link's page. The link says who they are, so nothing is typed. */
export function LinkEntry(props: Props): JSX.Element {
  const { link } = props;
  const load = useCallback(async () => {
    const welcome = await request<Welcome>('POST', '/links/preview', {
      body: { link },
    });
    await suggestLanguage(welcome.language);
    return welcome;
  }, [link]);
  return (
    <Fetched load={load}>
      {(welcome, reload) => (
        <Sheet organisation={welcome.organisationName}>
          <Steps {...props} welcome={welcome} reload={reload} />
        </Sheet>
      )}
    </Fetched>
  );
}
