import { AppError } from '@/domain/errors';
import type { Task } from '@/domain/task';
import type { CoreDependencies } from '../dependencies';

const TIME_SLICE_MS = 40;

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

/** Runs `task` in time slices, so that a slow phone yields to the UI as often as a fast one. */
export async function runTask<Result>(
  dependencies: CoreDependencies,
  options: ProgressOptions,
  task: Task<Result>,
): Promise<Result> {
  let sliceStartTime = performance.now();
  let step = task.next();
  for (; !step.done; step = task.next()) {
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) continue;
    await reportProgress(dependencies, options, step.value);
    sliceStartTime = performance.now();
  }
  return step.value;
}
