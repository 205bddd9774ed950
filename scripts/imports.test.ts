import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

const SHARED = ['protocol', 'locales', 'assets', 'package.json', 'app.json'];

/** What each part may import, besides itself and what is shared. */
const PARTS = {
  protocol: [],
  locales: [],
  server: [],
  button: [],
  cobrowse: [],
  media: [],
  pdf: [],
  client: [],
  customer: ['client', 'media', 'cobrowse', 'pdf'],
  src: ['client'],
};
/** The app's browser twins draw with the same parts as the customer's page. */
const FOR_BROWSER_TWINS = ['cobrowse', 'pdf'];
const APP_ONLY = /^(react-native|react-redux|@reduxjs\/|axios)/;

/** Each of the server's folders may import only those before it. */
const SERVER_LAYERS = [
  // What any server needs.
  'base',
  // What the desk stores, and how it runs a command.
  'config',
  'schema',
  'desk',
  'context',
  'audit',
  // A call's subjects.
  'relay',
  'delivery',
  'agents',
  'visits',
  'hours',
  'queue',
  'followups',
  'offers',
  'routing',
  'seats',
  'hold',
  'transfers',
  'invitations',
  'sessions',
  'links',
  'callers',
  'presence',
  'records',
  // What lies around a call.
  'accounts',
  'orgs',
  'directory',
  'supervision',
  'reports',
  'spotlight',
  'cobrowse',
  'content',
  'privacy',
  'webhooks',
  'metrics',
  // What puts it all together.
  'connections',
  'web',
  'rules',
  'app',
  'sample',
  'cli',
];

const imports = execFileSync('git', [
  'ls-files',
  '-co',
  '--exclude-standard',
  '*.ts',
  '*.tsx',
])
  .toString()
  .split('\n')
  .filter(file => file.split('/')[0] in PARTS && existsSync(file))
  .filter(file => !/\.test\.|\/testing\//.test(file))
  .flatMap(file =>
    ts
      .preProcessFile(readFileSync(file, 'utf8'))
      .importedFiles.map(({ fileName: name }) => ({
        file,
        name,
        target: name.startsWith('.') ? posix.join(file, '..', name) : null,
      })),
  );

const listed = faults => faults.map(({ file, name }) => `${file} → ${name}`);

test('each part imports only the parts below it', () => {
  const faults = imports.filter(({ file, name, target }) => {
    const [part] = file.split('/');
    if (!target) {
      return part !== 'src' && APP_ONLY.test(name);
    }
    const twins = file.includes('.web.') ? FOR_BROWSER_TWINS : [];
    const allowed = [part, ...PARTS[part], ...twins];
    return ![...allowed, ...(part === 'protocol' ? [] : SHARED)].includes(
      target.split('/')[0],
    );
  });
  expect(imports.length).toBeGreaterThan(1000);
  expect(listed(faults)).toEqual([]);
});

test("the server's folders import one way", () => {
  const layerOf = path => SERVER_LAYERS.indexOf(path.split(/[/.]/)[1]);
  const faults = imports.filter(
    ({ file, target }) =>
      file.startsWith('server/') &&
      target?.startsWith('server/') &&
      (layerOf(target) < 0 || layerOf(target) > layerOf(file)),
  );
  expect(listed(faults)).toEqual([]);
});
