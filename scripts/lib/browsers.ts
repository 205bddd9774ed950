import type { Plugin } from 'vite';

/** The oldest versions that the pages support, by MDN's names. docs/customers.md states them. */
export const OLDEST_BROWSERS = {
  chrome: 118,
  chrome_android: 118,
  edge: 118,
  firefox: 125,
  safari: 16.4,
  safari_ios: 16.4,
};

/** The newest edition of JavaScript whose syntax they all read. */
export const NEWEST_SYNTAX = 2022;

/** Builds scripts and styles for those browsers, whatever the bundle's own config says. */
export function forOldestBrowsers(): Plugin {
  const { chrome, edge, firefox, safari, safari_ios: ios } = OLDEST_BROWSERS;
  const target = Object.entries({ chrome, edge, firefox, safari, ios }).map(
    ([name, version]) => name + version,
  );
  return {
    name: 'oldest-browsers',
    config(config) {
      config.build = {
        ...config.build,
        target: [`es${NEWEST_SYNTAX}`, ...target],
        cssTarget: target,
      };
    },
  };
}
