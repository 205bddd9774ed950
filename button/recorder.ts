import { RECORDER_PATH } from '../protocol/cobrowse/mirrorPages';

export function addRecorder(page: Document, desk: string): void {
  const script = page.createElement('script');
  script.src = desk + RECORDER_PATH;
  page.documentElement.append(script);
}
