// What passes through the server between a page's host and its mirrors. None of it is stored.
import * as z from 'zod/mini';
import {
  type Chunk,
  type Input,
  Notice,
  Outcome,
  type RecorderCommand,
  type RecorderMessage,
} from './mirror';

export const VIEWER_PAGE_PATH = '/cobrowse/viewer';
/** Followed by one viewer's pass, and an asset's id. */
export const ASSETS_PATH = '/mirror/';

/** Something on the host's device that no mirror shows. */
export const Happening = z.enum([...Notice.options, ...Outcome.options]);
export type Happening = z.infer<typeof Happening>;

export type AssetNews = Extract<RecorderMessage, { type: 'assets' | 'asset' }>;

/** What the others, or the desk, need from the host's recorder. */
export type Demand = Extract<
  RecorderCommand,
  { type: 'snapshot' | 'input' | 'fetch' }
>;

export type RelayEvents = {
  /** Each asks for an acknowledgement, which paces them. */
  'cobrowse.chunk': Chunk;
  'cobrowse.demand': Demand;
  'cobrowse.happened': Happening;
};

type Command<Argument> = { input: Argument; output: void };

export type RelayCommands = {
  'cobrowse.chunk': Command<Chunk>;
  'cobrowse.assets': Command<AssetNews>;
  'cobrowse.happened': Command<{ happening: Happening }>;
  /** From a viewer who needs a snapshot. Only those who have asked are sent chunks. */
  'cobrowse.behind': Command<Record<string, never>>;
  'cobrowse.input': Command<[turn: number, input: Input]>;
};
