import type { PreviewServices } from '@/dev/preview/previewServices';
import type { PlanId } from '@/constants/enums';
import type { FakeBilling } from '@/dev/fakeBilling';
import type { NotificationPermission } from '@/platform/notifications';

/** One choice in the dev controls, which reads and changes a stand-in. */
export interface StandInSetting {
  label: string;
  /** Labels by value. */
  options: Record<string, string>;
  getValue: (services: PreviewServices) => string;
  setValue: (services: PreviewServices, value: string) => void;
}

export const STORE_SETTINGS: StandInSetting[] = [
  {
    label: 'Behaviour',
    options: {
      succeed: 'Succeeds',
      cancel: 'Purchase is cancelled',
      refuse: 'Payment is refused',
      fail: 'Unreachable',
    },
    getValue: ({ billing }) => billing.behavior,
    setValue({ billing }, value) {
      billing.behavior = value as FakeBilling['behavior'];
    },
  },
  {
    label: 'Delay',
    options: { 0: 'None', 3000: '3 s', 15000: '15 s (past the timeout)' },
    getValue: ({ billing }) => String(billing.delayMs),
    setValue({ billing }, value) {
      billing.delayMs = Number(value);
    },
  },
  {
    label: 'Account holds',
    options: { none: 'No subscription', monthly: 'Monthly plan', yearly: 'Yearly plan' },
    getValue: ({ billing }) => billing.entitlement.plan ?? 'none',
    setValue({ billing }, value) {
      if (value === 'none') billing.entitlement = { active: false, plan: null, expiresAt: null };
      else billing.grantPlan(value as PlanId);
    },
  },
];

export const PERMISSION_SETTINGS: StandInSetting[] = [
  {
    label: 'Notifications',
    options: { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' },
    getValue: ({ notifications }) => notifications.permission,
    setValue({ notifications, device }, value) {
      notifications.permission = value as NotificationPermission;
      // On a device, this change is followed by a return from the system settings.
      device.resume();
    },
  },
  {
    label: 'Answer to the prompt',
    options: { granted: 'Allow', denied: 'Deny' },
    getValue: ({ notifications }) => notifications.promptAnswer,
    setValue({ notifications }, value) {
      notifications.promptAnswer = value as 'granted' | 'denied';
    },
  },
  {
    label: 'Camera',
    options: { granted: 'Allowed', denied: 'Denied' },
    getValue: ({ photoPicker }) => (photoPicker.isPermissionDenied ? 'denied' : 'granted'),
    setValue({ photoPicker }, value) {
      photoPicker.isPermissionDenied = value === 'denied';
    },
  },
];
