import type { AppDependencies } from '../dependencies';

/** Runs at start-up. */
export function deletePendingImports(_dependencies: AppDependencies): void {}
