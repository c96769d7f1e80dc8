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
  { period, previousQuarter }: DeclarationFigures,
): DeclaredTotals {
  const { quarter } = getQuarter(period.endDate);
  return {
    // The annual form charges nothing for Q4. Fixing that zero would hide an excess over the limit found later.
    current: isAnnualPeriod(period) ? undefined : { quarter, ...readTaxTotals(fields) },
    previous: previousQuarter && {
      quarter: previousQuarter.quarter,
      singleTaxMinor: parseFormAmount(fields.R013G3),
      militaryMinor: parseFormAmount(fields.R024G3),
    },
  };
}
