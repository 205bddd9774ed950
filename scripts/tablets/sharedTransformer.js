// Metro transforms each file once for each platform, though the platform only decides what
// `Platform.OS` and `Platform.select` become. This lets the second bundle reuse the other files.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const worker = require('metro-transform-worker');

async function transform(config, projectRoot, filename, source, options) {
  const run = () =>
    worker.transform(config, projectRoot, filename, source, options);
  if (options.type !== 'module' || source.includes('Platform')) {
    return run();
  }
  const name = createHash('sha256').update(filename).digest('hex');
  const saved = join(process.env.SHARED_TRANSFORMS, name);
  if (!existsSync(saved)) {
    writeFileSync(saved, JSON.stringify(await run()));
  }
  return JSON.parse(readFileSync(saved, 'utf8'));
}

module.exports = { ...worker, transform };
