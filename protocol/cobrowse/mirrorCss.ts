// How a page's CSS becomes a mirror's. Shared by the recorder, the desk and the viewer. Free of zod.
import type { Asset } from './mirror';

/** States that only the host's browser knows. A mirror's elements carry them as `vd-<state>`. */
export const STATES = [
  'hover',
  'focus',
  'focus-visible',
  'focus-within',
  'target',
  'invalid',
  'user-invalid',
] as const;

/** Media features that depend on the device and not on the viewport. */
export const TRAITS = {
  'prefers-color-scheme': ['light', 'dark'],
  'prefers-reduced-motion': ['reduce', 'no-preference'],
  'prefers-contrast': ['more', 'less', 'no-preference'],
  hover: ['hover', 'none'],
  'any-hover': ['hover', 'none'],
  pointer: ['fine', 'coarse', 'none'],
  'any-pointer': ['fine', 'coarse', 'none'],
  scripting: ['enabled'],
};

const SELECTORS = new Map([
  ...STATES.map(state => [`:${state}`, `[vd-${state}]`] as const),
  [':valid', ':is(:valid,:invalid):where(:not([vd-invalid]))'],
  [':defined', ':not([vd-undefined])'],
  // A frame's document is drawn inside the mirror's own.
  [':root', ':is(:root,[vd-root])'],
]);

/** Any run of characters but these, and of escapes. */
const until = (ends: string): string =>
  String.raw`[^${ends}\\]*(?:\\[^][^${ends}\\]*)*`;
const STRING = `"${until('"\\n')}"?|'${until("'\\n")}'?`;
const FEATURE = Object.keys(TRAITS).join('|');
const PSEUDO_CLASS = [...SELECTORS.keys()].join('|');

// No alternative can fail after a long scan, so time is linear whatever a site sends.
const TOKEN = new RegExp(
  [
    String.raw`\/\*[^]*?(?:\*\/|$)`,
    String.raw`(url\(\s*)(${STRING}|${until(')')})\s*\)?`,
    String.raw`(@import\s*|image-set\(\s*|\dx\s*,\s*)(${STRING})`,
    String.raw`@namespace[^;]*`,
    STRING,
    String.raw`\\[^]|::`,
    String.raw`\(\s*(${FEATURE})\s*(?::\s*([\w-]+)\s*)?\)`,
    // Not in a declaration, such as `animation:hover 1s;`.
    String.raw`(?:${PSEUDO_CLASS})(?![\w-]|[^{};"[(]{0,80}[;}])`,
  ].join('|'),
  'gi',
);

function unquoted(token: string): string {
  return token
    .trim()
    .replace(/^(["'])([^]*)\1$/, '$2')
    .replace(/\\(?:([\da-f]{1,6})\s?|([^]))/gi, (_all, hex, plain) =>
      hex ? String.fromCodePoint(Math.min(parseInt(hex, 16), 0x10ffff)) : plain,
    );
}

/**
 * Replaces each address, drops comments, and makes states and `traits` the host's.
 * Without `traits`, only the addresses change.
 */
export function rewriteCss(
  css: string,
  addressFor: (address: string) => string,
  traits?: string[],
): string {
  const quoted = (token: string): string =>
    JSON.stringify(addressFor(unquoted(token)));
  return css.replace(
    TOKEN,
    (all: string, url, address, lead, named, feature, value) => {
      if (all.startsWith('/*')) {
        return '/**/';
      }
      if (url || lead) {
        const token: string = address ?? named;
        if (/^["']?(data:|#)/i.test(token)) {
          return all;
        }
        return url ? `url(${quoted(token)})` : lead + quoted(token);
      }
      if (traits && feature) {
        const holds = value
          ? traits.includes(`${feature}:${value}`)
          : !traits.includes(`${feature}:none`) &&
            !traits.includes(`${feature}:no-preference`);
        return holds ? '(min-width:0px)' : '(max-width:0px)';
      }
      return (traits && SELECTORS.get(all)) ?? all;
    },
  );
}

/* eslint-disable no-bitwise */
/** Two rounds of FNV-1a. It hides an address from viewers, who do not know the salt. */
export function assetId(salt: string, url: string): string {
  const text = `${salt} ${url} ${salt}`;
  return [0x01000193, 0x5bd1e995]
    .map(prime => {
      let hash = 0x811c9dc5;
      for (let index = 0; index < text.length; index++) {
        hash = Math.imul(hash ^ text.charCodeAt(index), prime);
        hash ^= hash >>> 15;
      }
      return (hash >>> 0).toString(16).padStart(8, '0');
    })
    .join('');
}
/* eslint-enable no-bitwise */

/** The address without its fragment, and the fragment. Null if it is no address. */
export function resolveAsset(
  address: string,
  base: string,
): [url: string, fragment: string] | null {
  try {
    const { href, hash } = new URL(address, base);
    return address ? [href.replace(/#.*/, ''), hash] : null;
  } catch {
    return null;
  }
}

/** For a stylesheet that the desk fetched, from `url` after redirects: what to serve, and the assets that it names. */
export function relayCss(
  css: string,
  url: string,
  { salt, traits }: { salt: string; traits: string[] },
): { css: string; assets: Asset[] } {
  const assets = new Map<string, Asset>();
  const relayed = rewriteCss(
    css,
    address => {
      const found = resolveAsset(address, url);
      if (!found) {
        return '';
      }
      const id = assetId(salt, found[0]);
      assets.set(id, { id, url: found[0] });
      return id + found[1];
    },
    traits,
  );
  return { css: relayed, assets: [...assets.values()] };
}
