const RESEND_MS = 2000;

/**
 * Sends what the server is owed, such as a leave, until `send` resolves to `done`. Tries never
 * overlap. Returns the function that stops them.
 */
export function resend(send: () => Promise<'done' | 'again'>): () => void {
  let stopped = false;
  let timer = setTimeout(async function attempt() {
    if ((await send()) === 'again' && !stopped) {
      timer = setTimeout(attempt, RESEND_MS);
    }
  }, 0);
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
