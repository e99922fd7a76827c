import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormField } from '@/components/forms/FormField';
import { DayPickerDialog } from '@/components/schedule/DayPickerDialog';
import { DateTimePicker } from '@/components/ui/DateTimePicker';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SelectButton } from '@/components/ui/SelectBox';
import type { VisitControl } from '@/components/visits/visitControl';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { formatVisitDate } from '@/lib/visits/visitTimes';

/** Fits a date with its weekday on one line. With large text the two fields stack. */
const MIN_FIELD_WIDTH = 136;

const styles = StyleSheet.create({ fields: { flexWrap: 'wrap' } });

export function VisitStartFields({ control }: { control: VisitControl }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  return (
    <View style={[layoutStyles.columns, styles.fields]}>
      <FormField control={control} name="date" label={t('visits.date')} style={fieldStyle}>
        {({ value, onChange }) => (
          <>
            <SelectButton
              label={t('visits.date')}
              valueText={formatVisitDate(formats, value, today)}
              icon="calendar"
              onPress={() => setOpenPicker('date')}
            />
            {openPicker === 'date' && (
              <DayPickerDialog selectedDate={value} onSelect={onChange} onClose={closePicker} />
            )}
          </>
        )}
      </FormField>
      <FormField control={control} name="time" label={t('visits.start')} style={fieldStyle}>
        {({ value, onChange }) => (
          <>
            <SelectButton
              label={t('visits.start')}
              valueText={formats.formatTime(value)}
              icon="clock-outline"
              onPress={() => setOpenPicker('time')}
            />
            {openPicker === 'time' && (
              <DateTimePicker
                mode="time"
                title={t('visits.start')}
                value={value}
                onCancel={closePicker}
                onConfirm={(time) => {
                  onChange(time);
                  closePicker();
                }}
              />
            )}
          </>
        )}
      </FormField>
    </View>
  );
}
