// Makes each platform's release bundle and compiles it to Hermes bytecode, as Xcode and Gradle do.
import { mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../lib/bundles';
import { reactNativeCli, run } from './tools';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = join(
  root,
  'node_modules/hermes-compiler/hermesc',
  HERMESC[process.platform] ?? 'linux64-bin/hermesc',
);
const folder = join(root, '.cache/tablets');
mkdirSync(folder, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundle = join(folder, `${platform}.js`);
  const bytecode = join(folder, `${platform}.hbc`);
  run(process.execPath, [
    reactNativeCli,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundle}`,
  ]);
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of bytecode`);
}
