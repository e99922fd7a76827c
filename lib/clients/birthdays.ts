import { inArray, sql } from 'drizzle-orm';

import type { Language } from '@/constants/enums';
import {
  LISTED_CLIENT_COLUMNS,
  SORT_KEY_COLUMNS,
  type ListedClient,
} from '@/lib/clients/clientList';
import { clients } from '@/lib/database/schema';
import type { Workspace } from '@/lib/workspace';
import { groupByKey } from '@/utils/arrays';
import {
  addLocalDays,
  getAge,
  getBirthdayInYear,
  getYear,
  listDates,
  type LocalDate,
} from '@/utils/localDate';

export interface BirthdayClient extends ListedClient {
  birthday: LocalDate;
  /** The age reached on `birthday`. */
  age: number;
}

const BIRTHDAY_PERIOD_DAYS = 30;

/** The birth dates, as `MM-DD`, whose birthday falls on `date`. */
function listBirthMonthDays(date: LocalDate): string[] {
  const isLeapBirthday = getBirthdayInYear('2000-02-29', getYear(date)) === date;
  return isLeapBirthday && !date.endsWith('02-29') ? ['02-28', '02-29'] : [date.slice(5)];
}

/** Birthdays from today to 30 days ahead, the nearest first. */
export async function loadUpcomingBirthdays(
  workspace: Workspace,
  { today, language }: { today: LocalDate; language: Language },
): Promise<BirthdayClient[]> {
  const dates = listDates({ from: today, to: addLocalDays(today, BIRTHDAY_PERIOD_DAYS) });
  const rows = await workspace.database.orm
    .select({ ...LISTED_CLIENT_COLUMNS, birthDate: sql<LocalDate>`${clients.birthDate}` })
    .from(clients)
    .where(inArray(sql`substr(${clients.birthDate}, 6)`, dates.flatMap(listBirthMonthDays)))
    .orderBy(SORT_KEY_COLUMNS[language], clients.id);

  const rowsByMonthDay = groupByKey(rows, ({ birthDate }) => birthDate.slice(5));
  return dates.flatMap((birthday) =>
    listBirthMonthDays(birthday)
      .flatMap((monthDay) => rowsByMonthDay.get(monthDay) ?? [])
      .map(({ birthDate, ...client }) => ({
        ...client,
        birthday,
        age: getAge(birthDate, birthday),
      })),
  );
}
