import './embedded.css';
import i18next from 'i18next';
import {
  CALL_READY,
  type ToCall,
  type ToSite,
  type Welcome,
} from '../../protocol/button';

/** The organisation's page that this one is framed in. The desk lets only its listed sites do that. */
export type Site = Welcome & {
  origin: string;
  tell(message: ToSite): void;
  /** Returns the way to stop listening. */
  listen(listener: (message: ToCall) => void): () => void;
};

/** Null on a page of its own. It is known before anything is drawn. */
export let site: Site | null = null;

function siteOf(origin: string, welcome: Welcome, port: MessagePort): Site {
  port.start();
  return {
    ...welcome,
    origin,
    tell: message => port.postMessage(message),
    listen(listener) {
      const hear = ({ data }: MessageEvent<ToCall>): void => listener(data);
      port.addEventListener('message', hear);
      return () => port.removeEventListener('message', hear);
    },
  };
}

/** Waits for `button.js` to answer, where it framed this page. */
export async function meetSite(): Promise<void> {
  if (parent === window) {
    return;
  }
  document.documentElement.classList.add('embedded');
  site = await new Promise<Site>(resolve => {
    addEventListener('message', ({ source, origin, data, ports: [port] }) => {
      if (source === parent && port) {
        resolve(siteOf(origin, data, port));
      }
    });
    parent.postMessage(CALL_READY, '*');
  });
  i18next.on('languageChanged', language =>
    site?.tell({
      type: 'state',
      change: { language, direction: i18next.dir(language) },
    }),
  );
}
