import type { DateRange } from '../dates';
import { applyPercent } from '../money';
import { getDeadline, type DeadlineRule } from './deadlines';
import type { ObligationKind } from './kinds';
import type { CalcTrace, CalculatedObligation, RateLine } from './types';

export function getObligationId(kind: ObligationKind, period: DateRange): string {
  return `${kind}:${period.startDate}:${period.endDate}`;
}

export function getObligationPeriod({
  periodStart,
  periodEnd,
}: Pick<CalculatedObligation, 'periodStart' | 'periodEnd'>): DateRange {
  return { startDate: periodStart, endDate: periodEnd };
}

export function buildRateLine(base: RateLine['base'], baseMinor: number, ratePercent: number): RateLine {
  return { base, baseMinor, ratePercent, resultMinor: applyPercent(baseMinor, ratePercent) };
}

interface ObligationFields {
  kind: ObligationKind;
  period: DateRange;
  deadlineRule: DeadlineRule;
  amountMinor: number;
  calcTrace: CalcTrace;
}

export function buildObligation({
  kind,
  period,
  deadlineRule,
  amountMinor,
  calcTrace,
}: ObligationFields): CalculatedObligation {
  return {
    id: getObligationId(kind, period),
    kind,
    periodStart: period.startDate,
    periodEnd: period.endDate,
    ...getDeadline(deadlineRule, period),
    amountMinor,
    calcTrace,
  };
}
