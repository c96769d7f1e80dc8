import { useState } from 'react';
import { getEarlierDate, getLaterDate, type DateRange } from '@/domain/dates';
import { getPeriod, shiftPeriod, type Period, type PeriodUnit } from '@/domain/insights/periods';
import { RULE_YEARS_RANGE } from '@/domain/tax/ruleYears';
import { getReportableRange } from '@/services/insights/getPerformanceReport';
import { useActiveProfile } from '../useActiveProfile';
import { useDataQuery } from '../useDataQuery';

export interface PeriodSelection {
  period: Period;
  /** Every period that can be selected has a day in this range. */
  bounds: DateRange;
  setUnit: (unit: PeriodUnit) => void;
  shiftBy: (periodCount: number) => void;
}

/** Starts on the latest period that has tax rules. */
export function usePeriodSelection(initialUnit: PeriodUnit): PeriodSelection {
  const bounds = useDataQuery(getReportableRange, useActiveProfile().id);
  const [unit, setUnit] = useState(initialUnit);
  const [date, setDate] = useState(RULE_YEARS_RANGE.endDate);
  const period = getPeriod(unit, getLaterDate(getEarlierDate(date, bounds.endDate), bounds.startDate));

  return { period, bounds, setUnit, shiftBy: (periodCount) => setDate(shiftPeriod(period, periodCount).endDate) };
}
