export type LinkViewProps = {
  url: string;
  title: string;
  /** The page did not load. A browser cannot tell. */
  onError: () => void;
};
