import { useEffect, useState, type ReactElement } from 'react';

import type { PreviewServices } from '@/dev/preview/previewServices';
import type { NotificationRequest } from '@/platform/notifications';

const DELIVERY_INTERVAL_MS = 1000;

/** Stands in for the system's notification banner. It shows the latest reminder that came due. */
export function DueReminderBanner({
  services,
}: {
  services: PreviewServices;
}): ReactElement | null {
  const { notifications, clock } = services;
  const [reminder, setReminder] = useState<NotificationRequest | null>(null);

  useEffect(() => {
    const unsubscribeFromDeliveries = notifications.deliveries.subscribe(setReminder);
    const unsubscribeFromClock = clock.subscribe(notifications.deliverDue);
    const intervalId = setInterval(notifications.deliverDue, DELIVERY_INTERVAL_MS);
    return () => {
      unsubscribeFromDeliveries();
      unsubscribeFromClock();
      clearInterval(intervalId);
    };
  }, [notifications, clock]);

  function openReminder(identifier: string): void {
    setReminder(null);
    notifications.tap(identifier);
  }

  if (reminder === null) return null;
  return (
    <div role="alert" className="dev-reminder">
      <button aria-label={reminder.text} onClick={() => openReminder(reminder.identifier)}>
        <strong>Glowfile</strong>
        {reminder.text}
      </button>
      <button aria-label="Dismiss reminder" onClick={() => setReminder(null)}>
        ×
      </button>
    </div>
  );
}
