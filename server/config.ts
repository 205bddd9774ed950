export type Config = {
  /** The address that people reach this server at, without a trailing slash. */
  publicUrl: string;
  /** Null keeps everything in memory. */
  dataDir: string | null;
  databaseUrl: string | null;
  /** Where the built pages are. */
  distDir: string;
  relay: { urls: string[]; secret: string } | null;
  waitingPerAddress: number;
};
