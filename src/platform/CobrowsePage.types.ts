import type { SharedPage } from '../../client/cobrowse/sharedPage';

export type CobrowsePageProps = {
  page: SharedPage;
  title: string;
  /** Fetches the bridge, for a platform that must inject it. */
  fetchBridge: () => Promise<string>;
};
