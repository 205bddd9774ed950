import { buildStale } from './lib/bundles';

void buildStale();
