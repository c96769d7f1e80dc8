import { sql } from 'drizzle-orm';
import type { IsoDate } from '@/domain/dates';
import type { DailyIncome } from '@/domain/tax/types';
import type { Database } from './database';
import { toJsonTable } from './jsonTable';
import { dailyIncomes } from './schema/dailyIncomes';
import { imports } from './schema/imports';
import { transactions } from './schema/transactions';

/** Call it in the transaction that inserted the rows whose taxable amounts `days` sums. */
export function addDailyIncomes(
  database: Database,
  profileId: string,
  days: [date: IsoDate, amountMinor: number][],
): void {
  // Without a WHERE clause, SQLite reads ON as part of a join.
  database.run(sql`
    insert into ${dailyIncomes} (profile_id, date, amount_minor)
    select ${profileId}, value ->> 0, value ->> 1 from ${toJsonTable(days)} where true
    on conflict do update set amount_minor = amount_minor + excluded.amount_minor
  `);
}

/** In date order, without the rows of a pending import. */
export function selectDailyIncomes(database: Database, profileId: string): DailyIncome[] {
  const days = database.values<[string, number]>(sql`
    select date, sum(amount_minor) as total from (
      select date, amount_minor from ${dailyIncomes} where profile_id = ${profileId}
      union all
      select date, -taxable_minor from ${transactions}
      where import_id in (select id from ${imports} where profile_id = ${profileId} and status = 'pending')
    )
    group by date having total <> 0 order by date
  `);
  return days.map(([date, amountMinor]) => ({ date, amountMinor }));
}
