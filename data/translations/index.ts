import type { Language } from '@/constants/enums';
import { access } from '@/data/translations/access';
import { backup } from '@/data/translations/backup';
import { clientImport } from '@/data/translations/clientImport';
import { clients } from '@/data/translations/clients';
import { common } from '@/data/translations/common';
import { errors } from '@/data/translations/errors';
import { faceMaps } from '@/data/translations/faceMaps';
import { income } from '@/data/translations/income';
import { photos } from '@/data/translations/photos';
import { procedures } from '@/data/translations/procedures';
import { recovery } from '@/data/translations/recovery';
import { reminders } from '@/data/translations/reminders';
import { restore } from '@/data/translations/restore';
import { schedule } from '@/data/translations/schedule';
import { sections } from '@/data/translations/sections';
import { settings } from '@/data/translations/settings';
import { validation } from '@/data/translations/validation';
import { visits } from '@/data/translations/visits';
import { csvExport } from '@/data/translations/csvExport';

// The Ukrainian, Polish and German texts are model-written. No native speaker has reviewed them.
const FEATURES = {
  access,
  backup,
  clientImport,
  clients,
  common,
  errors,
  csvExport,
  faceMaps,
  income,
  photos,
  procedures,
  recovery,
  reminders,
  restore,
  schedule,
  sections,
  settings,
  validation,
  visits,
};

export type EnglishTranslations = {
  [Name in keyof typeof FEATURES]: (typeof FEATURES)[Name]['en'];
};

export function selectTranslations(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(FEATURES).map(([name, translations]) => [name, translations[language]]),
  );
}
