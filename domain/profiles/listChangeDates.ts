import { shiftMonths, type IsoDate } from '../dates';
import { getQuarter, getQuarterRange, shiftQuarters } from '../periods';
import { RULE_YEARS_RANGE } from '../tax/ruleYears';

/** The months from which a change of regime can apply, newest first, up to the start of the next quarter. */
export function listChangeDates(regDate: IsoDate, today: IsoDate): IsoDate[] {
  const dates: IsoDate[] = [];
  let date = getQuarterRange(shiftQuarters(getQuarter(today), 1)).startDate;
  while (date > regDate && date >= RULE_YEARS_RANGE.startDate) {
    dates.push(date);
    date = shiftMonths(date, -1);
  }
  return dates;
}
