import * as v from 'valibot';

import { BackupFileError } from '@/lib/backup/failures';
import { SCHEMA_VERSION } from '@/lib/database/migrate';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const versionSchema = v.object({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

export const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

const manifestSchema = v.object({
  ...versionSchema.entries,
  createdAt: instantSchema,
  clientCount: countSchema,
  /** The number of files in `photos/`. */
  photoCount: countSchema,
  /** The file names of rows whose file was already absent when the backup was created. */
  missingPhotos: v.optional(v.array(v.string())),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

/** Throws `BackupFileError` for a newer version, and a parser's error for invalid `text`. */
export function parseManifest(text: string): Manifest {
  const content: unknown = JSON.parse(text);
  // The version comes first, because a later release may change the other fields.
  const { schemaVersion } = v.parse(versionSchema, content);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new BackupFileError(
      'newerVersion',
      `schemaVersion=${schemaVersion} exceeds ${SCHEMA_VERSION}`,
    );
  }
  return v.parse(manifestSchema, content);
}
