import type { OwnTab } from '../../protocol/cobrowse/tab';
import { type Site, site } from './site';

/** The site's page as co-browse reaches it, by way of `button.js`. */
function tabOf({ origin, tell, listen }: Site): OwnTab {
  return {
    site: origin,
    share(receive) {
      let onStop = (): void => {};
      const stopListening = listen(message => {
        if (message.type === 'tab.data') {
          receive(message.data);
        } else if (message.type === 'tab.stopped') {
          onStop();
        }
      });
      tell({ type: 'tab.share' });
      return {
        post: data => tell({ type: 'tab.post', data }),
        load: url => tell({ type: 'tab.load', url }),
        sign(text, stop) {
          onStop = stop;
          tell({ type: 'tab.sign', text });
        },
        close() {
          stopListening();
          tell({ type: 'tab.close' });
        },
      };
    },
  };
}

/** The page that the customer called from by `button.js`, if they did. For the panels, which load once that is known. */
export const ownTab: OwnTab | null = site && tabOf(site);
