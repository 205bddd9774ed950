import { onTestFinished, test } from 'vitest';
import { catalogue } from './support/cobrowse/catalogue';
import { serveForeignSite, takeStep } from './support/cobrowse/foreignSites';
import { expectAlike, mirrorsForFile } from './support/mirror/pages';

const { mirrorOf } = mirrorsForFile();

test.each(catalogue)(
  '$name is worked from its mirror, which looks the same at each step',
  async site => {
    const served = await serveForeignSite(site);
    onTestFinished(served.close);
    const pair = await mirrorOf(served.url);
    await pair.leadFromMirror();
    for (const [at, step] of site.steps.entries()) {
      await takeStep(pair.viewer, step);
      await expectAlike(pair, `${site.name.split(/\W/)[0]}-${at}`);
    }
  },
);
