import type { CoreDependencies } from '@/services/dependencies';
import type { FakeNetwork } from './network';
import type { DevStorage } from './storage';

/** What an area needs to build its stand-ins. */
export interface DevContext {
  core: CoreDependencies;
  network: FakeNetwork;
  storage: DevStorage;
}
