// What each pair of twins offers: `x.ts` on tablets, `x.web.ts` in a browser.

import type { SignInProblem } from '../store/actions';

export type Unsubscribe = () => void;

export type Issuer = { issuer: string; clientId: string; scopes: string[] };
export type Tokens = { accessToken: string; refreshToken: string | null };
export type Grant = Tokens & { issuer: Issuer };

/** Authorization code with PKCE. Each method fails with a `SignInError`. */
export type OAuth = {
  /** Null if the agent closes the page. A browser leaves, and returns to `resume`. */
  authorize(issuer: Issuer): Promise<Tokens | null>;
  resume(): Promise<Grant | null>;
  refresh(issuer: Issuer, refreshToken: string): Promise<Tokens>;
};

export type TokenStorage = {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  erase(): Promise<void>;
  /** Runs one task at a time among all who share this storage. */
  exclusively<T>(task: () => Promise<T>): Promise<T>;
};

export type OtherTabs = {
  announceSignOut(problem: SignInProblem | null): void;
  onSignOut(listener: (problem: SignInProblem | null) => void): Unsubscribe;
};

export type Device = {
  version: string;
  /** Empty in a released tablet app, where the agent types it once. */
  defaultServerUrl: string;
  /** Lockdown Mode and some apps' own browsers remove it. */
  hasWebRtc: boolean;
  /** One for each install, or for each browser tab. */
  id(): Promise<string>;
  copyText(text: string): Promise<void>;
  keepAwake(awake: boolean): void;
};

export type PermissionName = 'camera' | 'microphone' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'unasked';
export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export type Permissions = {
  check(): Promise<PermissionStatuses>;
  /** Asks for the camera and microphone. */
  requestCapture(): Promise<PermissionStatuses>;
  /** A browser's prompt can stay open for ever, so nothing should wait on it. */
  requestNotifications(): Promise<PermissionStatuses>;
  /** Fires when `check` may answer differently, as on a return from Settings. */
  onChange(listener: () => void): Unsubscribe;
  /** Null in a browser, which cannot open its own settings. */
  openSettings: (() => Promise<void>) | null;
};

export type Notice = {
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  category: string;
};

export type OfferNotice = Notice & {
  offerId: string;
  acceptLabel: string;
  declineLabel: string;
  expiresInMs: number;
};

export type OfferAnswer = { offerId: string; answer: 'accept' | 'decline' };

export type Notifications = {
  /** For an offer that rings while the app is out of sight. */
  showOffer(notice: OfferNotice): Promise<void>;
  hideOffer(): Promise<void>;
  onOfferAnswer(listener: (answer: OfferAnswer) => void): Unsubscribe;
  showAway(notice: Notice): Promise<void>;
  hideAway(): Promise<void>;
  /** Keeps capture alive in Android's background. Call it while in the foreground. */
  showCall(notice: Notice): Promise<void>;
  hideCall(): Promise<void>;
};

export const RINGTONES = ['chime', 'classic', 'pulse'] as const;
export type Ringtone = (typeof RINGTONES)[number];

export type Ringer = {
  /** Call it from a tap, before any await: a browser plays nothing until then. */
  unlock(): void;
  ring(tone: Ringtone): void;
  preview(tone: Ringtone): void;
  stop(): void;
};

export type Lifecycle = {
  /** True on iOS, where a backgrounded app loses its socket and cannot ring. */
  suspendsInBackground: boolean;
  isForeground(): boolean;
  /** Android would otherwise stop every timer while the app is in the background. */
  keepTimersRunning(): Unsubscribe;
  onForegroundChange(listener: (foreground: boolean) => void): Unsubscribe;
  /** Fires on going on or off line, on a switch between networks, and at the start if offline. */
  onNetworkChange(listener: (online: boolean) => void): Unsubscribe;
  /** Runs the task when the system wakes the app, at most every 15 minutes. */
  onBackgroundFetch(task: () => Promise<void>): Unsubscribe;
};

export type CrashReports = {
  start(): void;
  /** Sends the error's kind and stack, never its message. */
  record(error: unknown): void;
};

export type Caret = { start: number; end: number };

export type SystemBarsProps = {
  hidden: boolean;
  overDark: boolean;
  /** The system brought them back, as a browser does on Escape. */
  onShown?: () => void;
};
