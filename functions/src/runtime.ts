// Imported first: a function takes the global options at the moment it is defined.
import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../domain/account/contract';

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10 });
