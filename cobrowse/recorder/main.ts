import type { RecorderCommand, Steering } from '../../protocol/cobrowse/mirror';
import type { RecorderSettings } from '../../protocol/cobrowse/mirrorPages';
import { nowhere } from '../../protocol/cobrowse/place';
import { pinLayout } from '../common/layout';
import { Announcer } from './announce';
import { hookInto, keepDrawings } from './hooks';
import { findHost, type Host } from './host';
import { isPrivate } from './masks';
import { load, route, watchAddress, watchDepartures } from './navigation';
import { Recording } from './recording';
import { relayOwnRequests, standInForStorage } from './relayed';

/** Passed by `recorderWith`, and absent where a site includes the script by itself. */
declare const videoDeskSettings: RecorderSettings | undefined;

const RUNNING = Symbol.for('video-desk.recorder');

/** Everything that changes how the page behaves. */
function engage(host: Host, announcer: Announcer): void {
  announcer.watchContent();
  watchAddress(host, replace => announcer.addressChanged(replace));
  if (host.tab) {
    return;
  }
  watchDepartures(host, {
    leaving: replace => announcer.leaving(replace),
    blocked: notice => host.send({ type: 'notice', notice }),
    open: (url, replace) =>
      host.send(
        announcer.isCustomers || isPrivate(document)
          ? { type: 'notice', notice: 'private_link' }
          : { type: 'open', url, replace },
      ),
  });
  pinLayout();
  keepDrawings();
}

function run(port: Host, settings: RecorderSettings | undefined): void {
  const gateway = settings?.setting === 'gateway' ? settings : null;
  if (gateway?.redirect) {
    // A browser carries the fragment over a redirect that names none.
    const url = new URL(gateway.redirect);
    url.hash ||= location.hash;
    port.send({ type: 'diverted', url: url.href });
    return;
  }
  let recording: Recording | undefined;
  /** Who leads, and a place that came before there was a recording to take it. */
  let place: Steering & { type: 'place' } = {
    type: 'place',
    leading: false,
    place: nowhere,
  };
  let isEngaged = false;
  let isStopped = false;
  // After Stop, not even the address leaves until the page is asked again.
  const host: Host = {
    ...port,
    send: message => isStopped || port.send(message),
  };
  const announcer = new Announcer(host, !settings, gateway?.failure);

  function engageOnce(): void {
    if (!isEngaged) {
      isEngaged = true;
      engage(host, announcer);
    }
  }

  function obey(command: RecorderCommand): void {
    engageOnce();
    switch (command.type) {
      case 'start':
        isStopped = false;
        recording?.stop();
        recording = new Recording(host, command);
        recording.obey(place);
        place = { ...place, place: nowhere };
        announcer.isCustomers = command.customersPage;
        return announcer.announce();
      case 'stop':
        isStopped = true;
        recording?.stop();
        recording = undefined;
        return;
      case 'ping':
        isStopped = false;
        return announcer.repeat();
      case 'route':
        return route(host, command.url);
      case 'load':
        return load(command.url);
      default:
        if (command.type === 'place') {
          place = recording ? { ...command, place: nowhere } : command;
        }
        recording?.obey(command);
    }
  }

  if (gateway) {
    // An app that hydrates the whole document would trip over a tag that it did not render.
    document.currentScript?.remove();
    standInForStorage();
    relayOwnRequests(host);
  }
  hookInto(window);
  // A site's own page is left alone until the frame around it proves to be Video Desk's.
  if (settings) {
    engageOnce();
  }
  host.listen(obey);
  announcer.start();
}

const given =
  typeof videoDeskSettings === 'undefined' ? undefined : videoDeskSettings;
// Android injects twice, and a relayed site may include the script as well.
const found = RUNNING in window ? null : findHost(given);
if (found) {
  Object.defineProperty(window, RUNNING, {});
  run(found, given);
}
