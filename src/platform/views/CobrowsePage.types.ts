import type { HostedPage } from '../../../client/cobrowse/hostedPage';
import type {
  MirrorClient,
  ViewerSurface,
} from '../../../protocol/cobrowse/surface';

export type CobrowsePageProps = {
  page: HostedPage;
  title: string;
  /** Fetches the recorder, for a platform that must inject it. */
  fetchRecorder: () => Promise<string>;
};

export type CobrowseMirrorProps = {
  mirror: MirrorClient;
  title: string;
  /** The viewer's page. */
  url: string;
  labels: ViewerSurface['labels'];
};
