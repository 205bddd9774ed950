type Failure = Error & { code?: string; command?: string; response?: string };

/** SMTP's steps from the naming of the recipient on, whose replies may quote them or the link. */
const REVEALING = ['RCPT TO', 'DATA', 'API'];

/** Why another service failed us, in words that are safe to log. */
export function causeOf(error: Failure): string {
  // fetch says only that it failed, and keeps the reason one level down.
  const { code, name, command, response, message } = (
    error.cause instanceof Error ? error.cause : error
  ) as Failure;
  if (!command || !REVEALING.includes(command)) {
    const isTimeout = name === 'TimeoutError';
    const text = isTimeout ? 'There was no answer in time.' : message;
    return typeof code === 'string' && !text.includes(code)
      ? `${code} ${text}`.trim()
      : text;
  }
  const [status = 'refused'] =
    /^\d{3}(?:[ -]\d\.\d+\.\d+)?/.exec(response ?? '') ?? [];
  return `${code} ${status} at ${command}`;
}
