import type { CaptureView } from './sharing.types';

/** A browser shares its screen itself, or not at all. */
export const captureView: CaptureView | null = null;
