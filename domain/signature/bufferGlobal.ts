import { Buffer } from 'buffer';

// gost89 and jksreader expect Node's global Buffer, which Hermes lacks.
Object.assign(globalThis, { Buffer });
