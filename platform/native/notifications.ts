// SCAFFOLD
import type { Notifications } from '@/platform/notifications';

export const notifications = {} as Notifications;
