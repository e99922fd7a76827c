import type { Language } from '@/constants/enums';
import de from '@/data/procedures/de.json';
import en from '@/data/procedures/en.json';
import pl from '@/data/procedures/pl.json';
import uk from '@/data/procedures/uk.json';
import type { Orm } from '@/lib/database/database';
import { procedures } from '@/lib/database/schema';
import { toMinorUnits } from '@/utils/money';
import { buildUniquenessKey } from '@/utils/text';

interface SeedProcedure {
  name: string;
  durationMin: number;
  repeatDays: number | null;
  /** Major units by currency code. A currency without an entry takes the EUR price. */
  prices: { EUR: number } & Record<string, number>;
}

const CATALOGS: Record<Language, SeedProcedure[]> = { en, uk, pl, de };

export async function seedProcedures(
  transaction: Orm,
  { language, currency }: { language: Language; currency: string },
  generateUuid: () => string,
): Promise<void> {
  await transaction.insert(procedures).values(
    CATALOGS[language].map(({ name, durationMin, repeatDays, prices }) => ({
      id: generateUuid(),
      name,
      nameKey: buildUniquenessKey(name),
      durationMin,
      priceMinor: toMinorUnits(prices[currency] ?? prices.EUR),
      repeatDays,
      archived: false,
      seeded: true,
    })),
  );
}
