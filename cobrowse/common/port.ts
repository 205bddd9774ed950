import type { Port } from '../../protocol/mirror';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

function listenFor<Heard>(
  isOurs: (event: MessageEvent) => boolean,
  handle: (message: Heard) => void,
): void {
  // Capturing also catches what Android dispatches on `document`.
  addEventListener(
    'message',
    event => {
      if (isOurs(event) && /^\{.*"type":"/.test(event.data)) {
        event.stopImmediatePropagation();
        handle(JSON.parse(event.data));
      }
    },
    true,
  );
}

export function webViewPort<Sent, Heard>(): Port<Sent, Heard> {
  return {
    send: message =>
      window.ReactNativeWebView?.postMessage(JSON.stringify(message)),
    // The app's messages have no source window, and a frame's always have one.
    listen: handle => listenFor(({ source }) => source === null, handle),
  };
}

/** To the parent window, if that is at `origin`, which may be `*`. */
export function framePort<Sent extends { type: string }, Heard>(
  origin: string,
): Port<Sent, Heard> {
  const { parent } = window;
  // Chromium keeps a window's messages back while `confirm()` is open, and a channel's it does not.
  let noticePort: MessagePort | undefined;
  return {
    send(message) {
      const data = JSON.stringify(message);
      if (noticePort && message.type === 'notice') {
        noticePort.postMessage(data);
      } else {
        parent.postMessage(data, origin);
      }
    },
    listen: handle =>
      listenFor(event => {
        const isOurs =
          event.source === parent && ['*', event.origin].includes(origin);
        noticePort = (isOurs && event.ports[0]) || noticePort;
        return isOurs;
      }, handle),
  };
}
