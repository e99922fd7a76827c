import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarWithVisits } from '@/components/schedule/CalendarWithVisits';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { LocalDate } from '@/utils/localDate';

interface DayPickerDialogProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function DayPickerDialog({
  selectedDate,
  onSelect,
  onClose,
}: DayPickerDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('schedule.chooseDay')}
      onDismiss={onClose}
      isFullWidth
      actions={<Button variant="outlined" label={t('common.cancel')} onPress={onClose} />}
    >
      <CalendarWithVisits
        selectedDate={selectedDate}
        onSelect={(date) => {
          onSelect(date);
          onClose();
        }}
      />
    </Dialog>
  );
}
