import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@/constants/enums';
import { useServices } from '@/contexts/ServicesContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { createFormats, type Formats } from '@/lib/formats';
import { getI18n } from '@/lib/i18n';

const FormatsContext = createContext<Formats | null>(null);

interface LocaleProviderProps {
  language: Language;
  currency: string;
  children: ReactNode;
}

export function LocaleProvider({
  language,
  currency,
  children,
}: LocaleProviderProps): ReactElement {
  const { device } = useServices();
  const formats = useMemo(
    () => createFormats({ language, currency }, device.getLocale()),
    [language, currency, device],
  );
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <FormatsContext value={formats}>{children}</FormatsContext>
    </I18nextProvider>
  );
}

export function useFormats(): Formats {
  return useRequiredContext(FormatsContext, 'FormatsContext');
}
