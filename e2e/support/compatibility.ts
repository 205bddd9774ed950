import { createRequire } from 'node:module';
import { parse } from 'acorn';
import { fullAncestor } from 'acorn-walk';
import { NEWEST_SYNTAX, OLDEST_BROWSERS } from '../../scripts/lib/browsers';

const mdn = createRequire(__filename)('@mdn/browser-compat-data');

function isEverywhere({ __compat }: any) {
  return Object.entries(OLDEST_BROWSERS).every(([browser, oldest]) =>
    [__compat.support[browser]]
      .flat()
      .some(
        ({ version_added, version_removed, prefix, alternative_name, flags }) =>
          !(version_removed || prefix || alternative_name || flags) &&
          parseFloat(String(version_added).replace('≤', '')) <= oldest,
      ),
  );
}

/** Whether all the oldest browsers have it, by `Global`, `Global.member` and `.member`. */
const supported = new Map<string, boolean>();
for (const [owner, feature] of Object.entries<any>({
  ...mdn.webassembly.api,
  ...mdn.javascript.builtins.Intl,
  ...mdn.api,
  ...mdn.javascript.builtins,
}).filter(([, { __compat }]) => __compat)) {
  supported.set(owner, isEverywhere(feature));
  for (const [key, member] of Object.entries<any>(feature)) {
    if (member.__compat) {
      const name = key.replace(/_static$/, '');
      supported.set(`${owner}.${name}`, isEverywhere(member));
      // A built script has no types, so a method passes if anything has one of its name.
      // Those of a newer class are left out, as they cannot be reached without it.
      if (supported.get(owner) && !supported.get(`.${name}`)) {
        supported.set(`.${name}`, isEverywhere(member));
      }
      if (owner === 'Window' && !supported.has(name)) {
        supported.set(name, isEverywhere(member));
      }
    }
  }
}

const nameOf = (node: any): string | undefined =>
  node.type === 'MemberExpression'
    ? nameOf(node.property)
    : node.name ?? node.value ?? node.quasis?.[0].value.cooked;

/** `window.Foo.bar` and `Foo.bar` are both `Foo.bar`; a method of anything else is `.bar`. */
function apiOf(node: any) {
  if (node.type === 'Identifier') {
    return node.name;
  }
  if (node.type === 'MemberExpression' && !node.computed) {
    const owner = nameOf(node.object) ?? '';
    const { name } = node.property;
    if (/^(window|self|globalThis)$/.test(owner)) {
      return name;
    }
    return supported.has(`${owner}.${name}`) ? `${owner}.${name}` : `.${name}`;
  }
}

/** Whether the node is asked about, or given a value, rather than relied on. */
function isHandled(node: any, parent: any) {
  return (
    [parent.test, parent.test?.expression].includes(node) ||
    (parent.optional && (parent.callee ?? parent.object) === node) ||
    /^(Unary|Logical|Binary|Assignment)Expression$/.test(parent.type)
  );
}

function scan(code: string) {
  const used = new Set<string>();
  const handled = new Set<string | undefined>();
  const defined = new Set<string | undefined>();
  const program = parse(code, {
    ecmaVersion: NEWEST_SYNTAX,
    sourceType: 'module',
  });
  fullAncestor(program, (node: any, _state, ancestors: any[]) => {
    const parent = ancestors.findLast(
      above => above !== node && above.type !== 'ChainExpression',
    );
    if (node.key || node.id) {
      defined.add(nameOf(node.key ?? node.id));
    } else if (node.type === 'AssignmentExpression') {
      defined.add(nameOf(node.left));
    } else if (node.operator === 'in') {
      handled.add(nameOf(node.left));
    }
    const api = apiOf(node);
    if (api && isHandled(node, parent)) {
      handled.add(nameOf(node));
    } else if (
      api &&
      (parent.callee === node || (parent.object === node && api[0] !== '.'))
    ) {
      used.add(api);
    }
  });
  return { used, handled, defined };
}

/**
 * Each use, in one bundle's scripts, of syntax or an API that one of the oldest browsers lacks.
 * An API is let through in a script that tests for it or defines it, as a polyfill does.
 */
export function tooNewIn(scripts: Record<string, string>): string[] {
  const faults: string[] = [];
  const scans = Object.entries(scripts).flatMap(([file, code]) => {
    try {
      return { file, ...scan(code) };
    } catch (error) {
      faults.push(`${file}: ${error}`);
      return [];
    }
  });
  for (const script of scans) {
    for (const api of script.used) {
      const name = api.split('.').at(-1);
      const owner = api.split('.')[0];
      // A method may belong to a class in another of the bundle's scripts.
      const definers = owner ? [script] : scans;
      if (
        supported.get(api) === false &&
        !script.handled.has(name) &&
        !(supported.get(owner) === false && script.handled.has(owner)) &&
        !definers.some(({ defined }) => defined.has(name))
      ) {
        faults.push(`${script.file}: ${api}`);
      }
    }
  }
  return faults;
}
