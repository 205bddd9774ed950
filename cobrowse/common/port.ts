import type { Port } from '../../protocol/cobrowse/mirror';
import { FRAME_CHANNEL } from '../../protocol/cobrowse/mirrorPages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

export function webViewPort<Sent, Heard>(): Port<Sent, Heard> {
  return {
    send: message =>
      window.ReactNativeWebView?.postMessage(JSON.stringify(message)),
    listen: handle =>
      addEventListener(
        'message',
        event => {
          // The app's messages have no source window, and a frame's always have one.
          if (event.source === null && /^\{.*"type":"/.test(event.data)) {
            event.stopImmediatePropagation();
            handle(JSON.parse(event.data));
          }
        },
        // Capturing also catches what Android dispatches on `document`.
        true,
      ),
  };
}

/**
 * Hands a channel to the parent window, if that is at `origin`, which may be `*`. Chromium keeps a
 * window's own messages back until a key has been painted, and for as long as `confirm()` is open.
 */
export function framePort<Sent, Heard>(origin: string): Port<Sent, Heard> {
  const { port1, port2 } = new MessageChannel();
  window.parent.postMessage(FRAME_CHANNEL, origin, [port2]);
  return {
    send: message => port1.postMessage(JSON.stringify(message)),
    listen(handle) {
      port1.onmessage = ({ data }) => handle(JSON.parse(data));
    },
  };
}
