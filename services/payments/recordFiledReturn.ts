import type { Database } from '@/db/database';
import { upsertReturnMark } from '@/db/obligationMarks';
import type { IsoDate } from '@/domain/dates';

/** Records, inside the caller's write transaction, that the tax service accepted the return on `date`. */
export function recordFiledReturn(database: Database, profileId: string, obligationId: string, date: IsoDate): void {
  upsertReturnMark(database, profileId, { obligationId, origin: 'filing', date });
}
