import type { Browser, Page } from 'playwright-core';
import { afterEach, expect, test } from 'vitest';
import { skippingClock } from '../server/testing/clocks';
import { DeskProcess } from '../server/testing/process';
import { TestServer } from '../server/testing/server';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { launchBrowser, screens, screenshot } from './support/browser';
import {
  button,
  callAsCustomer,
  heading,
  joinByLink,
  untilInCall,
} from './support/customer';
import {
  expectMediaToEnd,
  expectMediaToFlow,
  readFlows,
  stageOf,
  tileOf,
} from './support/media';

let browser: Browser;
let server: TestServer | DeskProcess;

afterEach(async () => {
  await browser.close();
  await server.stop();
});

const untilConnected = (page: Page) =>
  expect.poll(() => readFlows(page)).toMatchObject([{ state: 'connected' }]);

/** The page's newest track of a kind, for a test to do to it what a system would. */
const captured = async (page: Page, kind: 'audio' | 'video') =>
  (await stageOf(page)).evaluateHandle(
    wanted => probe.tracks.findLast(track => track.kind === wanted)!,
    kind,
  );

async function unplugMicrophone(page: Page) {
  await (
    await captured(page, 'audio')
  ).evaluate(track => {
    track.stop();
    track.dispatchEvent(new Event('ended'));
  });
}

/** Whether each microphone that the page is sending from is switched on, or is being encoded. */
const microphonesSent = async (page: Page) =>
  (await stageOf(page)).evaluate(() =>
    probe.open().flatMap(connection => {
      const [sender] = connection.getSenders();
      return sender?.track?.readyState === 'live'
        ? [sender.track.enabled || sender.getParameters().encodings[0].active]
        : [];
    }),
  );

/** As a phone's browser does, which Chromium cannot be made to while it captures. */
function blockSoundUntilTapped() {
  const { play } = HTMLAudioElement.prototype;
  const tapped = new WeakSet();
  HTMLAudioElement.prototype.play = function () {
    if (window.event?.type === 'click') {
      tapped.add(this);
    }
    return tapped.has(this)
      ? play.call(this)
      : Promise.reject(new DOMException('Blocked', 'NotAllowedError'));
  };
}

test('nothing is sent or played before Accept, and the call outlives its devices', async () => {
  browser = await launchBrowser({ cameras: 2 });
  server = await TestServer.start({ clock: skippingClock() });
  const ada = await AgentApp.available(
    browser,
    server,
    await server.addAgent('Ada Okafor'),
  );
  const carmen = await browser.newPage(screens.phone);
  await carmen.addInitScript(blockSoundUntilTapped);
  await callAsCustomer(carmen, server.url, server.org.slug);

  for (const page of [ada.page, carmen]) {
    await untilConnected(page);
    await expect
      .poll(async () =>
        (await stageOf(page)).evaluate(() => probe.tracks.length),
      )
      .toBe(2);
    await expect
      .poll(async () =>
        (
          await stageOf(page)
        ).evaluate(() =>
          probe
            .open()[0]
            .getSenders()
            .map(({ track }) => track?.constructor.name ?? null),
        ),
      )
      .toEqual([null, 'CanvasCaptureMediaStreamTrack', null]);
  }
  expect(await readFlows(carmen)).toMatchObject([
    { audioPacketsSent: 0, camera: { packetsSent: 0 } },
  ]);
  // An altered page can send early, and is neither shown nor heard.
  await carmen.evaluate(() => {
    const senders = probe.open()[0].getSenders();
    for (const track of probe.tracks) {
      const sender = senders[track.kind === 'audio' ? 0 : 1];
      sender.replaceTrack(track);
      sender.replaceTrack = async () => {};
    }
    const parameters = senders[1].getParameters();
    parameters.encodings[0].active = true;
    senders[1].setParameters(parameters);
    Object.assign(window, {
      restore: () => senders.forEach(each => delete (each as any).replaceTrack),
    });
  });
  await expect
    .poll(async () => (await readFlows(carmen))[0].camera.packetsSent)
    .toBeGreaterThan(20);
  const stage = await stageOf(ada.page);
  expect(await stage.locator('audio, video').count()).toBe(1);
  await (await tileOf(ada.page, 'You')).waitFor();
  expect(await readFlows(ada.page)).toMatchObject([
    { audioPacketsSent: 0, camera: { packetsSent: 0 } },
  ]);
  await carmen.evaluate('restore()');

  await ada.accept();
  await expectMediaToFlow(ada.page);
  await screenshot(carmen, 'stage-tap-to-play');
  await button(carmen, 'Tap to turn on sound').click();
  await expectMediaToFlow(carmen);
  expect(
    (await readFlows(carmen))[0].connection,
    'the connection made while ringing',
  ).toBe(1);

  const seen = await tileOf(ada.page, 'Carmen Ruiz');
  await seen.getByLabel('Good connection').waitFor();
  const own = await tileOf(carmen, 'You');
  const mirrored = () => own.locator('[data-mirrored=true]').count();
  expect(await mirrored()).toBe(1);
  const front = await captured(carmen, 'video');
  await button(carmen, 'Switch camera').click();
  await expect.poll(mirrored).toBe(0);
  expect(await front.evaluate(track => track.readyState)).toBe('ended');
  await unplugMicrophone(carmen);
  await expect.poll(() => microphonesSent(carmen)).toEqual([true]);
  await expectMediaToFlow(ada.page);

  await button(carmen, 'Mute').click();
  await seen.getByLabel('Muted').waitFor();
  await unplugMicrophone(carmen);
  await button(carmen, 'Switch camera').click();
  await expect.poll(mirrored).toBe(1);
  await expect.poll(() => microphonesSent(carmen)).toEqual([false]);

  // Pause the camera that is being sent, and not the one that the switch is replacing.
  await expect
    .poll(() =>
      carmen.evaluate(() => {
        const newest = probe.tracks.findLast(({ kind }) => kind === 'video')!;
        return newest.readyState === 'live' && newest.onmute !== null;
      }),
    )
    .toBe(true);
  await (
    await captured(carmen, 'video')
  ).evaluate(track => {
    Object.defineProperty(track, 'muted', { value: true });
    track.dispatchEvent(new Event('mute'));
  });
  await seen.getByText('Camera paused').waitFor();
  await screenshot(ada.page, 'stage-paused');
  await carmen.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await seen.getByText('Camera paused').waitFor({ state: 'detached' });
  await expectMediaToFlow(ada.page, { audio: false });

  // The stage's page is lost, as when a tablet's renderer dies, and rejoins as it was.
  await ada.button('Mute').click();
  await ada.button('Stop video').click();
  const adaSeen = await tileOf(carmen, 'Ada Okafor');
  await adaSeen.getByText('Camera off').waitFor();
  await stage.goto(stage.url());
  await expect.poll(() => microphonesSent(ada.page)).toEqual([false]);
  await expectMediaToFlow(ada.page, { audio: false });
  expect(
    await stage.evaluate(() => probe.tracks.map(({ kind }) => kind)),
  ).toEqual(['audio']);
  expect(await microphonesSent(carmen)).toEqual([false]);
  await ada.button('Unmute').click();
  await ada.button('Start video').click();
  await expectMediaToFlow(carmen);

  await ada.button('Mute').click();
  await ada.page.reload();
  await expectMediaToFlow(ada.page, { audio: false });
  await expect.poll(() => microphonesSent(ada.page)).toEqual([false]);
  await ada.button('Unmute').click();
  await expectMediaToFlow(carmen);
  expect(await carmen.locator('.stage-tile').count()).toBe(2);

  await ada.end();
  await expectMediaToEnd(ada.page);
  await expectMediaToEnd(carmen);
  expect(ada.errors).toEqual([]);
});

test('each person gets only the size that they draw: by speaker, by pin, in fullscreen and for a tablet’s screen', async () => {
  browser = await launchBrowser({
    capture: { width: 480, height: 270, frameRate: 10 },
  });
  server = await TestServer.start({ clock: skippingClock() });
  const agent = await server.addAgent('Ada Okafor');
  const ada = await AgentApp.available(browser, server, agent);
  const carmen = await callAsCustomer(browser, server.url, server.org.slug);
  await ada.accept();
  await button(carmen, 'Mute').click();
  const { id } = await server.db
    .selectFrom('sessions')
    .select('id')
    .executeTakeFirstOrThrow();
  const [ines, tom] = await Promise.all(
    ['Ines Duarte', 'Tom Ruiz'].map(async name => {
      const { link } = await agent.must('POST', `/sessions/${id}/invite`, {
        name,
      });
      return joinByLink(browser, link);
    }),
  );
  await button(tom, 'Mute').click();

  const stage = await stageOf(ada.page);
  const featured = () =>
    stage.locator('[data-featured=true]').getAttribute('aria-label');
  const linesOf = async (name: string) =>
    (await tileOf(ada.page, name))
      .locator('video')
      .evaluate((video: HTMLVideoElement) => video.videoHeight);
  const lines = () =>
    Promise.all(['Carmen Ruiz', 'Ines Duarte', 'Tom Ruiz'].map(linesOf));
  await expect.poll(featured).toBe('Ines Duarte');
  await expect.poll(lines).toEqual([180, 270, 180]);
  await (await tileOf(ada.page, 'Tom Ruiz')).getByText('Guest').waitFor();
  await screenshot(ada.page, 'stage-four');
  await inspect(carmen, 'stage-four-phone');

  const pin = stage.getByRole('button', { name: 'Pin Tom Ruiz' });
  await pin.press('Enter');
  await expect.poll(lines).toEqual([180, 180, 270]);
  await ada.page.keyboard.press('Space');
  await expect.poll(featured).toBe('Ines Duarte');

  const sendsToAnyone = (page: Page) =>
    page.evaluate(
      () =>
        probe
          .open()
          .filter(
            each => each.getSenders()[1].getParameters().encodings[0].active,
          ).length,
    );
  await ada.button('Fullscreen').click();
  await expect.poll(() => sendsToAnyone(carmen)).toBe(2);
  await button(ines, 'Mute').click();
  await button(carmen, 'Unmute').click();
  await expect.poll(featured).toBe('Carmen Ruiz');
  await expect.poll(() => linesOf('Carmen Ruiz')).toBe(270);
  await expect.poll(() => sendsToAnyone(ines)).toBe(2);
  await screenshot(ada.page, 'stage-fullscreen');

  // What a tablet posts, having no screen capture in its WebView.
  await ada.page.evaluate(() => {
    const picture = Object.assign(document.createElement('canvas'), {
      width: 800,
      height: 600,
    });
    picture.getContext('2d')!.fillRect(0, 0, 400, 600);
    for (const message of [
      { type: 'shareScreen', source: 'frames' },
      { type: 'screenFrame', dataUrl: picture.toDataURL() },
    ]) {
      frames[0].postMessage(JSON.stringify(message), location.origin);
    }
  });
  const shared = (await tileOf(carmen, 'Ada Okafor’s screen')).locator('video');
  await expect
    .poll(() =>
      shared.evaluate((video: HTMLVideoElement) => [
        video.videoHeight,
        getComputedStyle(video).objectFit,
      ]),
    )
    .toEqual([600, 'contain']);

  await tom.close();
  await (await tileOf(carmen, 'Tom Ruiz')).getByText('Reconnecting…').waitFor();
  await screenshot(carmen, 'stage-screen-phone');
  await expectMediaToFlow(carmen, { peers: 2, audio: false });
  await (await tileOf(carmen, 'You')).getByLabel('Good connection').waitFor();
  expect((await readFlows(carmen)).map(flow => flow.connection)).toEqual([
    1, 2, 3,
  ]);
});

test('after kill -9 of the server the picture never stops, and both sides resync', async () => {
  browser = await launchBrowser();
  server = new DeskProcess();
  await server.run('org', 'add', 'clinic', '--name', 'Clinic');
  await server.serve();
  const { email, password } = await server.addAgent(
    'Ada',
    'clinic',
    '--skill',
    'Billing:5',
  );
  const ada = await AgentApp.open(browser, server as never);
  await ada.signIn(email, password);
  await ada.setStatus('Available');
  const carmen = await callAsCustomer(browser, server.url, 'clinic');
  await ada.accept();
  await untilInCall(carmen);
  const pages = [ada.page, carmen];
  const expectBothToFlow = () =>
    Promise.all(pages.map(page => expectMediaToFlow(page)));
  await expectBothToFlow();
  const next = await callAsCustomer(browser, server.url, 'clinic', {
    name: 'Noor Haddad',
  });
  // A picture that is taken away or replaced raises one of these.
  for (const page of pages) {
    await (
      await stageOf(page)
    ).evaluate(() => {
      const breaks: string[] = ((window as any).breaks = []);
      for (const name of ['emptied', 'pause', 'ended']) {
        document
          .querySelectorAll('audio, video')
          .forEach(each =>
            each.addEventListener(name, () => breaks.push(name)),
          );
      }
    });
  }

  await server.kill();
  for (const page of pages) {
    await page.getByText('Reconnecting…', { exact: true }).waitFor();
  }
  await expectBothToFlow();
  await ada.button('Mute').click();
  await (await tileOf(carmen, 'Ada')).getByLabel('Muted').waitFor();
  await ada.button('Unmute').click();
  await expectBothToFlow();

  await server.serve();
  for (const page of pages) {
    await page
      .getByText('Reconnecting…', { exact: true })
      .waitFor({ state: 'hidden' });
  }
  await expectBothToFlow();
  for (const page of pages) {
    expect(await readFlows(page)).toMatchObject([{ connection: 1 }]);
    expect(await (await stageOf(page)).evaluate('breaks')).toEqual([]);
  }

  await ada.end();
  await heading(carmen, 'The call has ended').waitFor();
  await ada.wrapUp();
  await ada.sheet.getByText('Noor Haddad').waitFor();
  await ada.accept();
  await expectMediaToFlow(next);
});
