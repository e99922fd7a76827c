export type RefusalReason =
  'fileTooLarge' | 'tooManyRows' | 'workbook' | 'invalidEncoding' | 'unbalancedQuotes' | 'noRows';

/** The values that the message for a reason names. */
interface RefusalDetails {
  encoding?: string;
  rowNumber?: number;
}

/** The file as a whole cannot be imported. */
export class FileRefusedError extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly details: RefusalDetails = {},
    options?: ErrorOptions,
  ) {
    super(`File refused: reason=${reason}, details=${JSON.stringify(details)}`, options);
    this.name = 'FileRefusedError';
  }
}
