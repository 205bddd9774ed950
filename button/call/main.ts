import { CALL_READY, type ToSite, type Welcome } from '../../protocol/button';
import { contentLimits } from '../../protocol/contentLimits';
import type { OpenCall } from '../contract';
import { keepPass, readPass } from '../kept';
import { CallWindow } from './CallWindow';
import { Sharing } from './Sharing';
import { SitePages } from './SitePages';

// These outlive a call: the page that it ended on stays as it is.
const pages = new SitePages();
const sharing = new Sharing(pages);

/** Shows the customer's page in a window over the site's, and does there what a frame cannot. */
export const openCall: OpenCall = async options => {
  const { desk, slug, resuming } = options;
  let port: MessagePort | undefined;
  const callWindow = new CallWindow(options, () =>
    port?.postMessage({ type: 'minimised' }),
  );

  function hear(message: ToSite, from: MessagePort): void {
    switch (message.type) {
      case 'state':
        if (message.change.visiting !== undefined) {
          pages.setVisiting(message.change.visiting);
        }
        return callWindow.update(message.change);
      case 'keep':
        return keepPass(message.scope, slug, message.value);
      case 'alert':
        return pages.alert(message.text);
      case 'tab.share':
        callWindow.setShared(true);
        return sharing.start(desk, toCall => from.postMessage(toCall));
      case 'tab.sign':
        return sharing.sign(message.text, callWindow.state);
      case 'tab.post':
        return sharing.post(message.data);
      case 'tab.load':
        return sharing.load(message.url);
      case 'tab.close':
        callWindow.setShared(false);
        return sharing.end();
    }
  }

  function welcome({ source, origin, data }: MessageEvent): void {
    const call = callWindow.frame.contentWindow;
    if (!call || source !== call || origin !== desk || data !== CALL_READY) {
      return;
    }
    // A frame that has loaded again knows nothing of what its forerunner shared.
    sharing.end();
    const { port1, port2 } = new MessageChannel();
    port = port1;
    port1.onmessage = event => hear(event.data, port1);
    const greeting: Welcome = {
      pageUrl: (location.origin + location.pathname).slice(
        0,
        contentLimits.addressLength,
      ),
      kept: {
        sessionStorage: readPass('sessionStorage', slug),
        localStorage: readPass('localStorage', slug),
      },
    };
    call.postMessage(greeting, desk, [port2]);
  }

  addEventListener('message', welcome);
  pages.setVisiting(resuming);
  await callWindow.closed;
  removeEventListener('message', welcome);
  port?.close();
  sharing.end();
  pages.setVisiting(false);
};
