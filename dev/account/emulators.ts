import { FUNCTIONS_REGION } from '@/domain/account/contract';
import firebaseConfig from '@/firebase.json';

export const EMULATORS = firebaseConfig.emulators;

/** With the `demo-` prefix, the emulators need no login and reach no real project. */
export const EMULATOR_PROJECT_ID = 'demo-lichba';
export const EMULATOR_API_KEY = 'demo-api-key';

export const AUTH_EMULATOR_URL = `http://${EMULATORS.auth.host}:${EMULATORS.auth.port}`;
export const FUNCTIONS_EMULATOR_URL = `http://${EMULATORS.functions.host}:${EMULATORS.functions.port}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
