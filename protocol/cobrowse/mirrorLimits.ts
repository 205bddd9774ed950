// Free of zod, because the recorder and the viewer import it.

export const mirrorLimits = {
  /** Characters of base64 in one message. A multiple of four, so each part decodes alone. */
  partLength: 64_000,
  /** Parts of one snapshot, change or asset: about 6 MB. */
  parts: 128,
  /** Bytes of one snapshot or change, once inflated. */
  contentBytes: 32 * 1024 * 1024,
  assetsAtOnce: 25,
  urlLength: 2048,
  valueLength: 20_000,
  choices: 1000,
} as const;

export const ASSET_ID = /^[0-9a-f]{16}$/;
