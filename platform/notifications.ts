import type { Unsubscribe } from '@/utils/emitter';

/** `undetermined`: the system prompt can still be shown. On Android that includes a first refusal. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationRequest {
  /** Scheduling an identifier again replaces its pending request. */
  identifier: string;
  text: string;
  /** Milliseconds since the epoch; must be in the future. */
  triggerAtMs: number;
}

export interface Notifications {
  /** Creates or renames the Android channel. Must precede `requestPermission` and `schedule`. */
  configureChannel: (channelName: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  listPending: () => Promise<NotificationRequest[]>;
  schedule: (request: NotificationRequest) => Promise<void>;
  cancel: (identifier: string) => Promise<void>;
  /** Reports the identifier of each tapped notification, including one that launched the app. */
  subscribeToTaps: (listener: (identifier: string) => void) => Unsubscribe;
}
