import { AppError } from '@/domain/errors';
import type { CoreDependencies } from './dependencies';

/** For work that nobody awaits: an `AppError`, such as being offline, is dropped, and a defect is logged. */
export function runInBackground({ logError }: CoreDependencies, work: Promise<unknown>): void {
  work.catch((error: unknown) => {
    if (!(error instanceof AppError)) logError(error);
  });
}
