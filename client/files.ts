import { MAX_FILE_BYTES } from '../protocol/contentLimits';
import { Refusal } from '../protocol/errors';
import { refusalIn } from './refusals';

export async function fetchFile(url: string, token: string): Promise<Blob> {
  const headers = { authorization: `Bearer ${token}` };
  try {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw refusalIn(response.status, await response.json());
    }
    return await response.blob();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreachable');
  }
}

/** Spares the wait for an upload that the server would refuse. */
export function assertUploadable(size: number): void {
  if (size > MAX_FILE_BYTES) {
    throw new Refusal('file_too_large');
  }
}
