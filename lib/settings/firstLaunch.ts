import { LANGUAGES, type Language } from '@/constants/enums';
import type { Database } from '@/lib/database/database';
import { deviceState, entitlementCache, settings, type Settings } from '@/lib/database/schema';
import { seedProcedures } from '@/lib/procedures/seedProcedures';
import type { DeviceLocale } from '@/platform/device';
import type { Services } from '@/platform/services';

const DEFAULT_REMINDER_MIN = 60;
/** Used when the device reports no currency for its region. */
const DEFAULT_CURRENCIES: Record<Language, string> = { en: 'USD', uk: 'UAH', pl: 'PLN', de: 'EUR' };

export function buildDefaultPreferences(
  locale: DeviceLocale,
): Omit<Settings, 'id' | 'trialStartedAt'> {
  const [language = 'en'] = locale.languageCodes.flatMap((code) =>
    LANGUAGES.filter((supportedLanguage) => supportedLanguage === code),
  );
  return {
    language,
    theme: 'light',
    currency: locale.currencyCode ?? DEFAULT_CURRENCIES[language],
    defaultReminderMin: DEFAULT_REMINDER_MIN,
  };
}

/** Creates the settings, starts the trial and seeds the catalogue, unless settings exist. */
export async function initializeFirstLaunch(
  database: Database,
  { clock, device }: Services,
): Promise<void> {
  if ((await database.orm.$count(settings)) > 0) return;

  const preferences = buildDefaultPreferences(device.getLocale());
  const now = clock.getNow().toISOString();
  await database.runTransaction(async (transaction) => {
    await transaction.insert(settings).values({ ...preferences, id: 1, trialStartedAt: now });
    await transaction.insert(deviceState).values({ id: 1, latestSeenAt: now });
    await transaction.insert(entitlementCache).values({ id: 1, active: false });
    await seedProcedures(transaction, preferences, device.generateUuid);
  });
}
