import { sortBy } from '../collections';
import { getYear } from '../dates';
import { calculateAdvances, calculateEsv } from './fixedObligations';
import { calculateIncomeTaxes } from './incomeObligations';
import { calculateDeclarations, calculateEmployerReturns } from './returnObligations';
import type { CalculatedObligation, TaxInput } from './types';

/** Every obligation whose period lies in `input.ruleYear`, by due date, before payments. */
export function calculateObligations(input: TaxInput): CalculatedObligation[] {
  if (getYear(input.regDate) > input.ruleYear.year) return [];

  const incomeTaxes = calculateIncomeTaxes(input);
  const obligations = [
    ...calculateAdvances(input),
    ...incomeTaxes,
    ...calculateEsv(input),
    ...calculateDeclarations(input, incomeTaxes),
    ...calculateEmployerReturns(input),
  ];
  return sortBy(obligations, (obligation) => obligation.dueDate);
}
