import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DeskProcess } from '../server/testing/process';
import { AgentApp } from './support/agent';
import { launchBrowser } from './support/browser';
import { callAsCustomer } from './support/customer';
import { expectMediaToFlow } from './support/media';

// `support/installPackage.ts` has made these installations.
test.each([
  ['npm pack', 'tarball', 'bin'],
  ['a git URL', 'git', 'node_modules/.bin'],
])(
  'installed from %s, the sample carries a real call and holds no React Native',
  async (_source, name, binFolder) => {
    const prefix = join(process.env.INSTALLATIONS!, name);
    const bin = join(prefix, binFolder, 'video-desk');
    const installed = readdirSync(prefix, {
      recursive: true,
      encoding: 'utf8',
    });
    expect(
      installed.filter(path => path.endsWith('node_modules/fastify')),
    ).toHaveLength(1);
    expect(
      installed.filter(path =>
        /node_modules\/@?(react|metro)[^/]*$/.test(path),
      ),
    ).toEqual([]);

    const desk = new DeskProcess({ bin, flags: ['--sample'] });
    onTestFinished(() => desk.stop());
    await desk.serve();
    const browser = await launchBrowser();
    onTestFinished(() => browser.close());

    const [, email, password] = /(\S+@\S+) .*password: (\S+)/.exec(
      desk.output,
    )!;
    const app = await AgentApp.open(browser, desk as any);
    await app.signIn(email, password);
    await app.setStatus('Available');
    const customer = await callAsCustomer(browser, desk.url, 'sample');
    await app.accept();
    await Promise.all([
      expectMediaToFlow(app.page),
      expectMediaToFlow(customer),
    ]);
  },
);
