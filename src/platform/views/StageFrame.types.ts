export type StageFrameProps = {
  url: string;
  title: string;
  /** A message from the page, with the way to send it messages. */
  onMessage: (json: string, reply: (json: string) => void) => void;
  /** The page did not load, or its renderer died. */
  onLost: (cause: string) => void;
};
