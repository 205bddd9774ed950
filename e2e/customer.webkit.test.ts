import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { guide, rotatedPhoto, upload } from '../server/content/testing/files';
import { scratchFolder } from '../server/testing/setup';
import {
  launchWebKit,
  standInForWebRtc,
  startServerForWebKit,
  type WebKitPage,
  webKitTest,
} from './support/webkit';

const PHONE = { width: 390, height: 820 };

/** Released Safari has no `for await` over a stream, whatever this build of WebKit has. */
function withoutStreamIteration() {
  delete (ReadableStream.prototype as any)[Symbol.asyncIterator];
}

/** WebKitGTK has no wake lock. This one is Safari's in that it needs a tap, here a fresh one. */
function wakeLockThatNeedsATap() {
  const state = Object.assign(window, { locksHeld: 0, tapped: false });
  addEventListener('pointerdown', () => (state.tapped = true), true);
  const wakeLock = {
    async request() {
      if (!state.tapped) {
        throw new DOMException('', 'NotAllowedError');
      }
      state.locksHeld += 1;
      return { released: false, release: () => (state.locksHeld -= 1) };
    },
  };
  Object.defineProperty(navigator, 'wakeLock', { value: wakeLock });
}

const locksHeld = (page: WebKitPage) =>
  expect.poll(() => page.evaluate('return locksHeld'));

/** Waits for this page of the PDF: its text, and ink on the canvas. */
function expectDrawn(page: WebKitPage, text: string) {
  const drawn = () => {
    const canvas = document.querySelector<HTMLCanvasElement>(
      '[role=document] canvas',
    );
    const pixels = canvas?.getContext('2d')!.getImageData(0, 0, 600, 300).data;
    return pixels?.includes(0) && pixels.includes(255) && canvas!.textContent;
  };
  return expect
    .poll(() => page.evaluate(drawn))
    .toEqual(expect.stringContaining(text));
}

webKitTest(
  'a customer fills in the form, waits through a reload, chats, sends a photo and reads a PDF',
  async () => {
    const server = await startServerForWebKit([
      standInForWebRtc,
      withoutStreamIteration,
      wakeLockThatNeedsATap,
    ]);
    const ada = await server.addAgent('Ada Okafor', { role: 'supervisor' });
    const page = await launchWebKit(PHONE);

    await page.goto(`${server.url}/join/clinic`);
    await page.type('Your name', 'Carmen Ruiz');
    await page.tap('Billing');
    await page.screenshot('webkit-form');
    await page.tap('Continue');
    await expect
      .poll(() =>
        page.evaluate(() => document.querySelector('video')?.videoWidth ?? 0),
      )
      .toBeGreaterThan(0);
    await page.tap('Join the queue');
    await page.shows('Nobody is online for Billing');
    expect(await page.evaluate(() => faults)).toEqual([]);

    await page.reload();
    await page.shows('Nobody is online for Billing');
    await locksHeld(page).toBe(0);
    await page.tap('Mute');
    await page.tap('Unmute');
    await locksHeld(page).toBe(1);
    await page.screenshot('webkit-queue');

    await ada.connect();
    await server.act(ada, 'PUT', '/agents/me/status', { status: 'available' });
    const { id: sessionId } = await server.accept(ada);
    await page.tap('Chat');
    await page.type('Message', 'My meter shows <b>E4</b>');
    await page.tap('Send');
    await expect
      .poll(() => ada.received('chat'))
      .toMatchObject([{ text: 'My meter shows <b>E4</b>' }]);
    await ada.ask('chat', {
      sessionId,
      id: crypto.randomUUID(),
      text: 'Could you send a photo?',
    });
    await page.shows('Could you send a photo?');
    await page.screenshot('webkit-chat');

    const photo = join(scratchFolder(), 'Meter.jpg');
    writeFileSync(photo, await rotatedPhoto());
    await page.tap('Share');
    await page.shows('Send a photo or PDF');
    await page.chooseFile(photo);
    await page.tap('Open Meter');
    await expect
      .poll(() =>
        page.evaluate(
          () =>
            document.querySelector<HTMLImageElement>('img[alt=Meter]')
              ?.naturalWidth ?? 0,
        ),
      )
      .toBeGreaterThan(0);

    const { body: pdf } = await upload(ada, '/content/uploads', guide);
    await ada.ask('share.item', { sessionId, contentId: pdf.id });
    await expectDrawn(page, 'Chapter One');
    await page.tap('Next page');
    await expectDrawn(page, 'Chapter Two');
    await expect
      .poll(() => ada.received('share.page'))
      .toMatchObject([{ page: 2 }]);
    await page.screenshot('webkit-pdf');

    await page.tap('End call');
    await page.shows('You left the call');
    await locksHeld(page).toBe(0);
    expect(await page.evaluate(() => faults)).toEqual([]);
  },
);

webKitTest(
  'without WebRTC, a customer and a guest are told what to do, and offered no call',
  async () => {
    const server = await startServerForWebKit([
      () => delete (window as any).RTCPeerConnection,
    ]);
    await server.skillId('Billing');
    const page = await launchWebKit(PHONE);
    for (const path of ['/join/clinic', '/join/clinic?guest#invite=code']) {
      await page.goto(server.url + path);
      await page.shows("This browser can't make video calls");
      await page.shows('Lockdown Mode');
      expect(await page.evaluate(() => document.forms.length)).toBe(0);
    }
    await page.screenshot('webkit-no-webrtc');
  },
);
