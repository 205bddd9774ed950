import { captureRef } from 'react-native-view-shot';
import type { CaptureView } from './types';

export const captureView: CaptureView | null = view =>
  captureRef(view, { format: 'jpg', quality: 0.6, result: 'data-uri' });
