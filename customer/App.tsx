import { videocamOff, videocam } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import type { Address } from './address';
import { CustomerEntry } from './entry/CustomerEntry';
import { NotOpened } from './entry/NotOpened';
import { errorText } from './errorText';
import { withStrings } from './language';
import { t } from './strings';
import { keepTakeaway, keptTakeaway } from './takeaway/kept';
import { Message } from './ui/Message';
import { onDemand } from './ui/onDemand';
import { Loading, Sheet } from './ui/Sheet';
import { PassStore } from './visit/PassStore';
import { sayLeft } from './visit/sayLeft';
import { VisitPage } from './visit/VisitPage';

type Props = { address: Address };

const asWholePage = {
  Pending: () => <Loading />,
  Failed: () => (
    <NotOpened
      text={errorText('unreachable')}
      onRetry={() => location.reload()}
    />
  ),
};
const LinkEntry = onDemand(
  async () => (await import('./link/LinkEntry')).LinkEntry,
  asWholePage,
);
const GuestEntry = onDemand(
  async () => (await import('./entry/GuestEntry')).GuestEntry,
  asWholePage,
);
const ReloadedEnding = onDemand(
  async () =>
    (await withStrings(import('./takeaway/ReloadedEnding'))).ReloadedEnding,
  asWholePage,
);

export function App({ address }: Props): JSX.Element {
  const [store] = useState(
    () => new PassStore(address.invite ?? address.link ?? address.slug),
  );
  const [pass, setPass] = useState(() => store.ofThisTab());
  const [passElsewhere, setPassElsewhere] = useState(() => store.ofAnyTab());
  const [endedPass, setEndedPass] = useState(keptTakeaway);
  const [name, setName] = useState(address.name);

  function startAgain(lastName = name): void {
    const old = pass ?? passElsewhere;
    if (old) {
      store.forget(old);
      // It may still hold a place or a seat, for which an agent would be rung or kept waiting.
      sayLeft(old);
    }
    if (keptTakeaway()) {
      keepTakeaway(null);
    }
    setEndedPass(null);
    setName(lastName);
    setPass(null);
    setPassElsewhere(null);
  }

  // Lockdown Mode and some apps' own browsers remove it, and the call could never connect.
  if (typeof RTCPeerConnection === 'undefined') {
    return (
      <Sheet>
        <Message
          icon={videocamOff}
          title={t('noCallsTitle')}
          text={t('noCallsText')}
        />
      </Sheet>
    );
  }
  if (pass) {
    return (
      <VisitPage
        key={pass.id}
        pass={pass}
        store={store}
        isGuest={address.invite !== null}
        onStartAgain={startAgain}
      />
    );
  }
  if (endedPass) {
    return (
      <ReloadedEnding
        pass={endedPass}
        slug={address.slug}
        onStartAgain={startAgain}
      />
    );
  }
  if (passElsewhere) {
    return (
      <Sheet>
        <Message
          icon={videocam}
          title={t('returnTitle')}
          text={t('returnText')}
        >
          <button class="button primary" onClick={() => setPass(passElsewhere)}>
            {t('continueHere')}
          </button>
          {address.invite === null && (
            <>
              <button class="button" onClick={() => startAgain()}>
                {t('newCall')}
              </button>
              <p class="hint">{t('newCallHint')}</p>
            </>
          )}
        </Message>
      </Sheet>
    );
  }
  const { link, invite } = address;
  if (link !== null) {
    return <LinkEntry address={address} link={link} onQueued={setPass} />;
  }
  return invite === null ? (
    <CustomerEntry address={{ ...address, name }} onQueued={setPass} />
  ) : (
    <GuestEntry code={invite} onJoined={setPass} />
  );
}
