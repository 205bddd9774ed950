import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { Builder } from 'selenium-webdriver';
import { onTestFinished, vi } from 'vitest';
import { freePort } from '../../../server/testing/ports';
import { scratchFolder } from '../../../server/testing/setup';
import { WebKitPage } from './page';

function stopWithTest(child: ChildProcess) {
  onTestFinished(async () => {
    if (child.kill()) {
      await once(child, 'exit');
    }
  });
  return child;
}

/** WebKitGTK has no headless mode. The display's socket is abstract, so it leaves no file. */
async function startDisplay() {
  const options = '-displayfd 1 -nolisten unix -screen 0 1280x1280x24';
  const xvfb = stopWithTest(
    spawn('Xvfb', options.split(' '), { stdio: ['ignore', 'pipe', 'ignore'] }),
  );
  const [number] = await once(xvfb.stdout!, 'data');
  return `:${String(number).trim()}`;
}

/** A window of WebKitGTK for the running test alone, with a mock camera and an empty profile. */
export async function launchWebKit({ width = 1180, height = 820 } = {}) {
  const home = scratchFolder();
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    LANG: 'C.UTF-8',
    DISPLAY: await startDisplay(),
    NO_AT_BRIDGE: '1',
    // Sound goes nowhere, rather than in search of a device.
    GST_PLUGIN_FEATURE_RANK: 'fakeaudiosink:MAX',
  };
  const port = await freePort();
  stopWithTest(
    spawn('WebKitWebDriver', [`--port=${port}`], { env, stdio: 'ignore' }),
  );
  const address = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(`${address}/status`), { timeout: 60_000 });

  const driver = await new Builder()
    .usingServer(address)
    .withCapabilities({
      browserName: 'MiniBrowser',
      acceptInsecureCerts: true,
      'webkitgtk:browserOptions': {
        args: [
          '--automation',
          '--enable-media-stream=true',
          '--enable-mock-capture-devices=true',
        ],
      },
    })
    .build();
  onTestFinished(() => driver.quit());
  await driver.manage().window().setRect({ width, height });
  return new WebKitPage(driver);
}
