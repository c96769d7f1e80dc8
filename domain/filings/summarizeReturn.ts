import { sumBy } from '../collections';
import type { ReturnKind } from '../tax/kinds';
import { MONTH_COLUMNS } from './buildEmployerReturn';
import { parseFormAmount, type ParsedForm } from './parseReturnForm';

interface SummaryLine {
  name: 'income' | 'singleTax' | 'military' | 'ownEsv' | 'wages' | 'wageEsv' | 'withheld';
  amountMinor: number;
}

function buildLine(name: SummaryLine['name'], forms: ParsedForm[], elementNames: string[]): SummaryLine {
  const texts = forms.flatMap(({ fields }) => elementNames.map((elementName) => fields[elementName]));
  return { name, amountMinor: sumBy(texts, parseFormAmount) };
}

function listLines(kind: ReturnKind, [mainForm, ...annexes]: ParsedForm[]): SummaryLine[] {
  if (kind === 'declaration') {
    return [
      buildLine('income', [mainForm], ['R008G3']),
      buildLine('singleTax', [mainForm], ['R014G3']),
      buildLine('military', [mainForm], ['R025G3']),
      buildLine('ownEsv', [mainForm], ['R021G3']),
    ];
  }
  const listCellNames = (rowName: string) => MONTH_COLUMNS.map((column) => rowName + column);
  return [
    buildLine('wages', [mainForm], listCellNames('R0101')),
    buildLine('wageEsv', [mainForm], listCellNames('R0107')),
    buildLine('withheld', annexes, ['R01G04A', 'R01G5A']),
  ];
}

/** The return's base, then each tax that it declares. */
export function summarizeReturn(kind: ReturnKind, forms: ParsedForm[]): SummaryLine[] {
  const [baseLine, ...taxLines] = listLines(kind, forms);
  return [baseLine, ...taxLines.filter((line) => line.amountMinor !== 0)];
}
