import { browserLocalPersistence } from 'firebase/auth';
import type { AccountDependencies } from '@/services/account/dependencies';
import type { DevContext } from '../devContext';
import { connectToEmulators, createEmulatorClients } from './emulatorClients';

/** `scripts/runWithBackend.ts` sets the variable. Without it, the preview keeps the in-memory stand-ins. */
export function createEmulatorOverrides(context: DevContext): Partial<AccountDependencies> {
  const backendUrl = process.env.EXPO_PUBLIC_DEV_BACKEND_URL;
  return backendUrl ? createEmulatorClients(context, connectToEmulators(browserLocalPersistence), backendUrl) : {};
}
