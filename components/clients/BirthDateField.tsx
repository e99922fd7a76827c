import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { ClientFormControl } from '@/components/clients/clientFormControl';
import { FormField } from '@/components/forms/FormField';
import { DateTimePicker } from '@/components/ui/DateTimePicker';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SelectButton } from '@/components/ui/SelectBox';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { addLocalMonths } from '@/utils/localDate';

/** The picker starts near a typical client's year of birth, not at today. */
const INITIAL_AGE_MONTHS = 35 * 12;

export function BirthDateField({ control }: { control: ClientFormControl }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('common.clientField.birthDate');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <FormField control={control} name="birthDate" label={label}>
      {({ value, onChange, isInvalid }) => (
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <SelectButton
              label={label}
              icon="calendar"
              valueText={value === '' ? null : formatDate(value, 'long')}
              placeholder={t('clients.form.notSet')}
              isInvalid={isInvalid}
              onPress={openPicker}
            />
          </View>
          {value !== '' && (
            <IconButton
              icon="close"
              isOutlined
              accessibilityLabel={t('clients.form.clearBirthDate')}
              onPress={() => onChange('')}
            />
          )}
          {isPickerOpen && (
            <DateTimePicker
              mode="date"
              title={label}
              value={value || addLocalMonths(today, -INITIAL_AGE_MONTHS)}
              maximumDate={today}
              onConfirm={(birthDate) => {
                setIsPickerOpen(false);
                onChange(birthDate);
              }}
              onCancel={() => setIsPickerOpen(false)}
            />
          )}
        </View>
      )}
    </FormField>
  );
}
