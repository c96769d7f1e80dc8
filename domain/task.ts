/** Long work in short steps. It yields the completed fraction, 0 to 1, so that its caller can pause or abandon it. */
export type Task<Result = void> = Generator<number, Result, void>;

/** Runs all steps of `task` without a pause. */
export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` as the part of a larger one from `startFraction` to `endFraction`. */
export function* scaleProgress<Result>(task: Task<Result>, startFraction: number, endFraction: number): Task<Result> {
  let step = task.next();
  for (; !step.done; step = task.next()) yield startFraction + step.value * (endFraction - startFraction);
  return step.value;
}
