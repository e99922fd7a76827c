import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { isInSameYear, type LocalDate, type LocalDateTime } from '@/utils/localDate';

/** Returns a formatter of short dates that omits the current year. */
export function useRecordDateFormatter(): (date: LocalDate | LocalDateTime) => string {
  const { formatDate } = useFormats();
  const today = useToday();
  return (date) => formatDate(date, isInSameYear(date, today) ? 'dayMonth' : 'medium');
}
