import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import type { LocalDate, LocalDateTime } from '@/utils/localDate';

/** Returns a formatter of short dates that omits the current year. */
export function useRecordDateFormatter(): (date: LocalDate | LocalDateTime) => string {
  const { formatDate } = useFormats();
  const currentYear = useToday().slice(0, 4);
  return (date) => formatDate(date, date.startsWith(currentYear) ? 'dayMonth' : 'medium');
}
