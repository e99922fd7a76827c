import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import {
  toLocalDate,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '@/utils/localDate';

/** Renders again only when `select` returns another value, which must be a primitive. */
export function useClockValue<Value extends string | number | boolean | null>(
  select: (now: Date) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => select(clock.getNow()));
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}

export function useCurrentMinute(): LocalDateTime {
  return useClockValue(toLocalDateTime);
}
