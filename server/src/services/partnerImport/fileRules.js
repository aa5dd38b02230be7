export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;
export const ENCODINGS = ['utf-8', 'cp949'];

/** Rows handled per database round trip; small enough for API calls to interleave. */
export const BATCH_SIZE = 500;

const MAX_QUOTED_CELL_LENGTH = 60;

/** Shortens a cell for a report, and replaces the characters that PostgreSQL cannot store. */
export function quoteCell(text) {
  return text.slice(0, MAX_QUOTED_CELL_LENGTH).toWellFormed().replaceAll('\0', '\uFFFD');
}

/** Refuses a whole file. A problem in one row is reported with that row instead. */
export class ImportFileError extends Error {
  /** @param {import('../parseFields.js').Problem} problem */
  constructor(problem) {
    super(`Partner file refused: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
