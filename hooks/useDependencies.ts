import { createContext, use } from 'react';
import type { AppDependencies } from '@/services/dependencies';

export const DependenciesContext = createContext<AppDependencies | undefined>(undefined);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies: no DependenciesContext above this component');
  return dependencies;
}
