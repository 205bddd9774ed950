import type { OwnTab, SharedTab } from '../../protocol/cobrowse/tab';
import type { HostedPage } from './hostedPage';

/** Makes the customer's own tab the live page, as they left it. Call `close` to end that. */
export function hostInTab(page: HostedPage, tab: OwnTab): SharedTab {
  const shared = tab.share(data => page.receive(data, tab.site));
  let isFirst = true;
  page.attach({
    post: data => shared.post(data),
    load({ url }) {
      if (isFirst) {
        shared.post(JSON.stringify({ type: 'ping' }));
      } else {
        shared.load(url);
      }
      isFirst = false;
    },
  });
  return shared;
}
