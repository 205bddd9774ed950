import type { CallState, ToCall } from '../../protocol/button';
import type { TabPort } from '../../protocol/cobrowseTab';
import type { RecorderCommand } from '../../protocol/mirror';
import { addRecorder } from '../recorder';
import { SharingSign } from './SharingSign';
import type { SitePages } from './SitePages';

type Page = Window & { videoDeskTab?: TabPort };
type Share = { desk: string; tell(message: ToCall): void; sign: SharingSign };

function command(port: TabPort | undefined, order: RecorderCommand): void {
  port?.receive?.(JSON.stringify(order));
}

/** Joins the page that is showing to the call, from the customer's agreement until Stop. */
export class Sharing {
  private share: Share | null = null;
  /** Of the page that is showing, while it is shared. No other is heard. */
  private port: TabPort | undefined;
  private readonly pages: SitePages;

  constructor(pages: SitePages) {
    this.pages = pages;
    pages.onChange = () => this.joinPage();
  }

  start(desk: string, tell: Share['tell']): void {
    this.end();
    // Stop cuts the way out here, so it needs neither the call's frame nor the network.
    const sign = new SharingSign(() => {
      this.end();
      tell({ type: 'tab.stopped' });
    });
    this.share = { desk, tell, sign };
    this.joinPage();
  }

  sign(text: string, call: CallState): void {
    this.share?.sign.say(text, call);
  }

  post(data: string): void {
    this.port?.receive?.(data);
  }

  load(address: string): void {
    const url = new URL(address);
    if (this.share && url.origin === location.origin) {
      this.pages.go({ url, needsWholeTab: false });
    }
  }

  end(): void {
    this.share?.sign.remove();
    this.share = null;
    this.leavePage();
  }

  private leavePage(): void {
    command(this.port, { type: 'stop' });
    this.port = undefined;
  }

  private joinPage(): void {
    this.leavePage();
    const page: Page = this.pages.showing;
    if (!this.share) {
      return;
    }
    if (!page.videoDeskTab) {
      const port: TabPort = {
        send: data => {
          if (port === this.port) {
            this.share?.tell({ type: 'tab.data', data });
          }
        },
      };
      page.videoDeskTab = port;
      addRecorder(page.document, this.share.desk);
    }
    this.port = page.videoDeskTab;
    // A page that was shared before has long since announced itself.
    command(this.port, { type: 'ping' });
  }
}
