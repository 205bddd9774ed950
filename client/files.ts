import { MAX_FILE_BYTES } from '../protocol/contentLimits';
import { isErrorCode, Refusal } from '../protocol/errors';

/** The refusal in a failed download's body. A proxy's own page has none. */
export function refusalIn(body: unknown): Refusal {
  const { code } = Object(body) as { code?: unknown };
  return new Refusal(isErrorCode(code) ? code : 'unreachable');
}

export async function fetchFile(url: string, token: string): Promise<Blob> {
  const headers = { authorization: `Bearer ${token}` };
  try {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw refusalIn(await response.json());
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
