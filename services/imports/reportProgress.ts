import { AppError } from '@/domain/errors';
import type { CoreDependencies } from '../dependencies';

export interface ProgressOptions {
  /** Receives the completed fraction, 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Call it between batches. It yields to the UI, and throws if the user has cancelled meanwhile. */
export async function reportProgress(
  { clock }: CoreDependencies,
  { onProgress, signal }: ProgressOptions,
  fraction: number,
): Promise<void> {
  onProgress?.(fraction);
  await clock.sleep(0);
  if (signal?.aborted)
    throw new AppError('imports.errors.cancelled', `reportProgress: aborted at fraction=${fraction}`);
}
