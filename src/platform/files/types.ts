import type { RefObject } from 'react';
import type { View } from 'react-native';

/** `part` is what this platform's `FormData` takes. */
export type PickedFile = { name: string; size: number; part: unknown };

/** Null if the agent chose nothing. */
export type PickFile = () => Promise<PickedFile | null>;

/** Lets the agent keep a downloaded file. Cancelling is no failure. */
export type SaveFile = (
  uri: string,
  name: string,
  mediaType: string,
) => Promise<void>;

export type LocalFile = { uri: string; erase(): void };

/** Copies a file from our own server to this device, under a name of its own. It rejects with a `Refusal`. */
export type DownloadFile = (
  url: string,
  token: string,
  name: string,
) => Promise<LocalFile>;

/** A picture of one view of this app, as a data URL. */
export type CaptureView = (view: RefObject<View | null>) => Promise<string>;
