import { AppError } from '@/domain/errors';
import type { CoreDependencies } from './dependencies';

/** An `AppError`, such as being offline, is expected and is not logged. */
export function logUnexpectedError({ logError }: CoreDependencies, error: unknown): void {
  if (!(error instanceof AppError)) logError(error);
}
