import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useFormats } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimePickerProps } from '@/platform/controls';

function PickerDialog({
  title,
  onConfirm,
  onCancel,
  children,
}: ComponentProps<DateTimePickerProps['DialogFrame']>): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      isFullWidth
      actions={
        <>
          <Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />
          <Button label={t('common.done')} onPress={onConfirm} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}

/** The platform's picker for a time or a birth date, in the app's language. Open while mounted. */
export function DateTimePicker(
  props: Pick<
    DateTimePickerProps,
    'mode' | 'value' | 'maximumDate' | 'title' | 'onConfirm' | 'onCancel'
  >,
): ReactElement {
  const { DateTimePicker: NativePicker } = useServices().controls;
  const { localeTag, uses24HourClock, firstWeekday } = useFormats();
  const { isDark } = useTheme();
  const { t } = useTranslation();
  return (
    <NativePicker
      {...props}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      localeTag={localeTag}
      uses24HourClock={uses24HourClock}
      firstWeekday={firstWeekday}
      isDark={isDark}
      DialogFrame={PickerDialog}
    />
  );
}
