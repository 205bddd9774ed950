import { buildStale } from '../../scripts/lib/bundles';

export function setup() {
  return buildStale();
}
