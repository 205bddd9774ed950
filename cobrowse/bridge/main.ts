import type { BridgeSettings } from '../../protocol/cobrowseBridge';
import { Announcer, isPrivate } from './announce';
import { findHost, type Host } from './host';
import { pinLayout } from './layout';
import { Mirror } from './mirror';
import { load, route, watchAddress, watchDepartures } from './navigation';
import { relayOwnRequests, standInForStorage } from './relayed';

/** Passed by `bridgeWith`, and absent where a site includes the script by itself. */
declare const videoDeskSettings: BridgeSettings | undefined;

const RUNNING = Symbol.for('video-desk.bridge');

/** Everything that changes how the page behaves. */
function engage(host: Host, announcer: Announcer): Mirror {
  const mirror = new Mirror(move => {
    if (announcer.isCurrent) {
      host.send({ type: 'move', move });
    }
  });
  announcer.onArrival = pushed => {
    if (pushed) {
      mirror.forgetPointer();
    }
    mirror.reportAll();
  };
  announcer.watchContent();
  watchAddress(host, replace => announcer.addressChanged(replace));
  watchDepartures(host, {
    leaving: replace => announcer.leaving(replace),
    blocked: obstacle => host.send({ type: 'blocked', obstacle }),
    open: (url, replace) =>
      host.send(
        isPrivate()
          ? { type: 'blocked', obstacle: 'private_link' }
          : { type: 'open', url, replace },
      ),
  });
  pinLayout();
  return mirror;
}

function run(host: Host, settings: BridgeSettings | undefined): void {
  const gateway = settings?.setting === 'gateway' ? settings : null;
  if (gateway?.redirect) {
    // A browser carries the fragment over a redirect that names none.
    const url = new URL(gateway.redirect);
    url.hash ||= location.hash;
    host.send({ type: 'diverted', url: url.href });
    return;
  }
  if (gateway) {
    // An app that hydrates the whole document would trip over a tag that it did not render.
    document.currentScript?.remove();
    standInForStorage();
    relayOwnRequests(host);
  }
  const announcer = new Announcer(host, gateway?.failure);
  // A site's own page is left alone until the frame around it proves to be Video Desk's.
  let mirror = settings && engage(host, announcer);
  host.listen(message => {
    mirror ??= engage(host, announcer);
    if (message.type === 'place') {
      mirror.take(message.leading, message.place);
    } else if (message.type === 'route') {
      route(host, message.url);
    } else if (message.type === 'load') {
      load(message.url);
    } else {
      announcer.repeat();
    }
  });
  announcer.start();
}

const given =
  typeof videoDeskSettings === 'undefined' ? undefined : videoDeskSettings;
const found = findHost(given);
// Android injects twice, and a relayed site may include the script as well.
if (found && !(RUNNING in window)) {
  Object.defineProperty(window, RUNNING, {});
  run(found, given);
}
