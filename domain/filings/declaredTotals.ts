import { getQuarter } from '../periods';
import type { DeclarationFigures } from './declarationFigures';
import { isAnnualPeriod } from './formCodes';
import { parseFormAmount, type FormFields } from './parseReturnForm';
import type { DeclaredTotals, TaxTotals } from './types';

export function readTaxTotals(fields: FormFields): TaxTotals {
  return { singleTaxMinor: parseFormAmount(fields.R012G3), militaryMinor: parseFormAmount(fields.R023G3) };
}

export function readDeclaredTotals(
  fields: FormFields,
  { period, totals, previousQuarter }: DeclarationFigures,
): DeclaredTotals {
  const { quarter } = getQuarter(period.endDate);
  const hasOnlyAdvances = totals.group3Ranges.length === 0 && parseFormAmount(fields.R012G3) === 0;
  return {
    incomeMinor: parseFormAmount(fields.R008G3),
    // Such forms charge nothing for their quarter. Fixing that zero would hide an excess over the limit found later.
    current: isAnnualPeriod(period) || hasOnlyAdvances ? undefined : { quarter, ...readTaxTotals(fields) },
    previous: previousQuarter && {
      quarter: previousQuarter.quarter,
      singleTaxMinor: parseFormAmount(fields.R013G3),
      militaryMinor: parseFormAmount(fields.R024G3),
    },
  };
}
