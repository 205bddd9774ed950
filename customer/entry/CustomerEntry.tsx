import { timeOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import type { NewRequest, Topics, VisitorPass } from '../../protocol/queue';
import { type Address, topicIdFor } from '../address';
import { site } from '../embedded/site';
import { engine } from '../engine';
import { ClosedPage } from '../hours';
import { request } from '../http';
import { currentLanguage } from '../language';
import { t } from '../strings';
import { ActionButton } from '../ui/ActionButton';
import { Message } from '../ui/Message';
import { Sheet } from '../ui/Sheet';
import { type Details, DetailsForm } from './DetailsForm';
import { DeviceCheck } from './DeviceCheck';
import { Fetched } from './Fetched';
import { useBackStep } from './useBackStep';

type Props = { address: Address; onQueued: (pass: VisitorPass) => void };

/** Name and topic, then the device check, then a place in the queue. */
export function CustomerEntry({ address, onQueued }: Props): JSX.Element {
  const { slug, channel, name, topic } = address;
  const [details, setDetails] = useState<Details | null>(null);
  const [checking, setChecking] = useState(false);
  const [returns, setReturns] = useState(0);
  const [retryKey] = useState(() => crypto.randomUUID());
  const loadTopics = useCallback(
    () => request<Topics>('GET', `/orgs/${slug}/topics`),
    [slug],
  );

  const leaveCheck = useCallback(() => {
    engine.setPreview(false);
    setChecking(false);
    setReturns(count => count + 1);
  }, []);
  const goBack = useBackStep(checking, leaveCheck);

  async function joinQueue(chosen: Details): Promise<void> {
    const body: NewRequest = {
      ...chosen,
      channel,
      retryKey,
      language: currentLanguage(),
      pageUrl: site?.pageUrl,
    };
    onQueued(await request('POST', `/orgs/${slug}/requests`, { body }));
  }

  function step(topics: Topics['items'], reload: () => void): JSX.Element {
    if (topics.length === 0) {
      return (
        <Message
          icon={timeOutline}
          title={t('closedTitle')}
          text={t('closedText')}
        />
      );
    }
    if (topics.every(({ closed }) => closed)) {
      return <ClosedPage topics={topics} address={address} onDue={reload} />;
    }
    if (!details || !checking) {
      return (
        <DetailsForm
          topics={topics}
          initial={{
            customerName: details?.customerName ?? name,
            skillId: topicIdFor(topics, details?.skillId ?? topic),
          }}
          onDone={chosen => {
            setDetails(chosen);
            setChecking(true);
          }}
        />
      );
    }
    const wanted = topics.find(({ id }) => id === details.skillId);
    if (wanted?.closed) {
      return (
        <ClosedPage
          topics={[wanted]}
          name={wanted.name}
          address={{ ...address, name: details.customerName }}
          onDue={reload}
        >
          <button class="button" onClick={goBack}>
            {t('back')}
          </button>
        </ClosedPage>
      );
    }
    return (
      <DeviceCheck title={t('checkTitle')} text={t('checkText')}>
        <ActionButton label={t('joinQueue')} act={() => joinQueue(details)} />
        <button class="button" onClick={goBack}>
          {t('back')}
        </button>
      </DeviceCheck>
    );
  }

  // The topics are fetched again on each return to the form, as one may have been withdrawn.
  return (
    <Fetched key={returns} load={loadTopics}>
      {({ organisationName, items }, reload) => (
        <Sheet organisation={organisationName}>{step(items, reload)}</Sheet>
      )}
    </Fetched>
  );
}
