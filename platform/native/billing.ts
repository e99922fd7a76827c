// SCAFFOLD
import type { Billing } from '@/platform/billing';

export const billing = {} as Billing;
