import { get, set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Validates a form with `schema`, keeping the first issue of each field. @hookform/resolvers does
 * the same, but makes Metro bundle second copies of React Hook Form and valibot.
 */
export function createSchemaResolver<Input extends FieldValues, Values>(
  schema: v.GenericSchema<Input, Values>,
): Resolver<Input, unknown, Values> {
  return (input) => {
    const result = v.safeParse(schema, input);
    if (result.success) return { values: result.output, errors: {} };

    const errors: FieldErrors<Input> = {};
    for (const issue of result.issues) {
      const path = v.getDotPath(issue) ?? 'root';
      if (!get(errors, path)) set(errors, path, { type: issue.type, message: issue.message });
    }
    return { values: {}, errors };
  };
}
