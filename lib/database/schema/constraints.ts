import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

// A CHECK constraint cannot have bound parameters, so these inline compile-time constants.

export function buildEnumCheck(column: SQLiteColumn, values: readonly (string | number)[]): SQL {
  const literals = values.map((value) => (typeof value === 'string' ? `'${value}'` : value));
  return sql`${column} in (${sql.raw(literals.join(', '))})`;
}

export function buildRangeCheck(expression: SQLiteColumn | SQL, min: number, max: number): SQL {
  return sql`${expression} between ${sql.raw(String(min))} and ${sql.raw(String(max))}`;
}
