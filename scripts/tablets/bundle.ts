// Makes each platform's release bundle and compiles it to Hermes bytecode.
import { mkdirSync, rmSync, statSync } from 'node:fs';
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
const transforms = join(folder, 'transforms');
rmSync(folder, { recursive: true, force: true });
mkdirSync(transforms, { recursive: true });
process.env.SHARED_TRANSFORMS = transforms;

for (const platform of ['ios', 'android']) {
  const bundle = join(folder, `${platform}.js`);
  const bytecode = join(folder, `${platform}.hbc`);
  run(process.execPath, [
    reactNativeCli,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    `--config=${join(__dirname, 'metro.config.js')}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundle}`,
  ]);
  // The optimiser takes most of the time, and rejects nothing.
  run(hermesc, ['-O0', '-w', '-emit-binary', '-out', bytecode, bundle]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of bytecode`);
}
