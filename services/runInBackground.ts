import type { CoreDependencies } from './dependencies';
import { logUnexpectedError } from './logUnexpectedError';

/** For work that nobody awaits: an `AppError`, such as being offline, is dropped, and a defect is logged. */
export function runInBackground(dependencies: CoreDependencies, work: Promise<unknown>): void {
  work.catch((error: unknown) => logUnexpectedError(dependencies, error));
}
