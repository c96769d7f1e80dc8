import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
// The app reads one document, which needs neither the full SDK's listeners nor its size.
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/domain/account/contract';

export function createFirebaseConnection(options: FirebaseOptions, persistence: Persistence, appName?: string) {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export type FirebaseConnection = ReturnType<typeof createFirebaseConnection>;
