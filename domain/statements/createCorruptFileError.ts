import { AppError } from '../errors';

export function createCorruptFileError(message: string, cause?: unknown): AppError {
  return new AppError('imports.errors.corruptFile', message, { cause });
}
