import type { Clock } from '@/platform/device';
import type {
  NotificationPermission,
  NotificationRequest,
  Notifications,
} from '@/platform/notifications';
import { createEmitter, type Emitter } from '@/utils/emitter';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  pendingRequests: Map<string, NotificationRequest>;
  deliveries: Emitter<NotificationRequest>;
  /** Delivers the requests that are due by the clock, and returns them. */
  deliverDue: () => NotificationRequest[];
  /** A tap without a listener is kept for the first one, as on a cold start. */
  tap: (identifier: string) => void;
}

const IOS_PENDING_LIMIT = 64;

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const pendingRequests = new Map<string, NotificationRequest>();
  let channelName: string | null = null;
  let tapListener: ((identifier: string) => void) | null = null;
  let launchTapIdentifier: string | null = null;

  function assertChannel(): void {
    if (channelName === null) throw new Error('configureChannel has not been called');
  }

  const notifications: FakeNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    pendingRequests,
    deliveries: createEmitter(),
    deliverDue() {
      const dueRequests = [...pendingRequests.values()].filter(
        ({ triggerAtMs }) => triggerAtMs <= clock.getNow().getTime(),
      );
      dueRequests.forEach(({ identifier }) => pendingRequests.delete(identifier));
      if (notifications.permission !== 'granted') return [];
      dueRequests.forEach(notifications.deliveries.emit);
      return dueRequests;
    },
    tap(identifier) {
      if (tapListener) tapListener(identifier);
      else launchTapIdentifier = identifier;
    },
    async configureChannel(name) {
      channelName = name;
    },
    getPermission: async () => notifications.permission,
    async requestPermission() {
      assertChannel();
      if (notifications.permission === 'undetermined')
        notifications.permission = notifications.promptAnswer;
      return notifications.permission;
    },
    listPending: async () => [...pendingRequests.values()],
    async schedule(request) {
      assertChannel();
      if (request.triggerAtMs <= clock.getNow().getTime()) {
        throw new Error(`triggerAtMs=${request.triggerAtMs} is in the past`);
      }
      if (!pendingRequests.has(request.identifier) && pendingRequests.size >= IOS_PENDING_LIMIT) {
        throw new Error(`More than ${IOS_PENDING_LIMIT} pending requests`);
      }
      pendingRequests.set(request.identifier, request);
    },
    async cancel(identifier) {
      pendingRequests.delete(identifier);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTapIdentifier !== null) listener(launchTapIdentifier);
      launchTapIdentifier = null;
      return () => {
        tapListener = null;
      };
    },
  };
  return notifications;
}
