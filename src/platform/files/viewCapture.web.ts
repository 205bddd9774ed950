import type { CaptureView } from './types';

/** A browser shares its screen itself, or not at all. */
export const captureView: CaptureView | null = null;
