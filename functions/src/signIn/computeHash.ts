import { createHmac } from 'node:crypto';
import { signInHashKey } from '../secrets';

export function computeHash(...parts: string[]): string {
  return createHmac('sha256', signInHashKey.value()).update(JSON.stringify(parts)).digest('hex');
}
