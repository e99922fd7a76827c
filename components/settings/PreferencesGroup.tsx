import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { LANGUAGES, REMINDER_OFFSETS_MIN, type Language } from '@/constants/enums';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';
import { useWrite } from '@/hooks/useWrite';
import { formatCurrencyOption, listCurrencyCodes } from '@/lib/settings/currencyOptions';
import { updateAppearance, updatePracticeSettings } from '@/lib/settings/settings';

/** Never translated, so that a user can find her language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  uk: 'Українська',
  pl: 'Polski',
  de: 'Deutsch',
};

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { device } = useServices();
  const { showMessage } = useFeedback();
  const saveAppearance = useWrite(updateAppearance);
  const savePracticeSettings = useWrite(updatePracticeSettings);

  async function changeCurrency(currency: string): Promise<void> {
    const { isSaved } = await savePracticeSettings({ currency });
    if (isSaved) showMessage({ text: t('settings.currencyChanged') });
  }

  return (
    <SettingsGroup title={t('settings.preferences')}>
      <ChoiceRow
        icon="translate"
        label={t('settings.language')}
        options={LANGUAGES}
        value={settings.language}
        formatOption={(language) => LANGUAGE_NAMES[language]}
        onChange={(language) => void saveAppearance({ language })}
      />
      <ChoiceRow
        icon="cash-multiple"
        label={t('settings.currency')}
        options={listCurrencyCodes(settings.currency, device.getLocale().currencyCode)}
        value={settings.currency}
        formatOption={formatCurrencyOption}
        onChange={(currency) => void changeCurrency(currency)}
      />
      <ChoiceRow
        icon="bell"
        label={t('settings.reminder')}
        options={REMINDER_OFFSETS_MIN}
        value={settings.defaultReminderMin}
        formatOption={(offsetMin) => t(`common.reminderLong.${offsetMin}`)}
        onChange={(defaultReminderMin) => void savePracticeSettings({ defaultReminderMin })}
      />
    </SettingsGroup>
  );
}
