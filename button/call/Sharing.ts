import type { CallState, ToCall } from '../../protocol/button';
import type { RecorderCommand } from '../../protocol/cobrowse/mirror';
import type { TabPort } from '../../protocol/cobrowse/tab';
import { addRecorder } from '../recorder';
import { SharingSign } from './SharingSign';
import type { SitePages } from './SitePages';

type Page = Window & { videoDeskTab?: TabPort };
type Share = { desk: string; tell(message: ToCall): void; sign: SharingSign };

/** Joins the page that is showing to the call, from the customer's agreement until Stop. */
export class Sharing {
  private share: Share | null = null;
  /** The page that is showing, while it is shared. No other is heard. */
  private joined: { port: TabPort; document: Document } | null = null;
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
    // A document that its frame has left can no longer run.
    if (this.joined?.document.defaultView) {
      this.joined.port.receive?.(data);
    }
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

  private command(command: RecorderCommand): void {
    this.post(JSON.stringify(command));
  }

  private leavePage(): void {
    this.command({ type: 'stop' });
    this.joined = null;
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
          if (port === this.joined?.port) {
            this.share?.tell({ type: 'tab.data', data });
          }
        },
      };
      page.videoDeskTab = port;
      addRecorder(page.document, this.share.desk);
    }
    this.joined = { port: page.videoDeskTab, document: page.document };
    // A page that was shared before has long since announced itself.
    this.command({ type: 'ping' });
  }
}
