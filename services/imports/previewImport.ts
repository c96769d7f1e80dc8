import { selectProfile } from '@/db/profiles';
import type { Source } from '@/db/sources';
import { sumBy } from '@/domain/collections';
import type { DateRange } from '@/domain/dates';
import { getRowRange } from '@/domain/statements/accounts';
import { proposeCoverage } from '@/domain/statements/coverage';
import type { Statement } from '@/domain/statements/openStatement';
import { parseStatement } from '@/domain/statements/parseStatement';
import {
  findQuestion,
  getCurrencyTotals,
  listWarnings,
  type CurrencyTotals,
  type ImportQuestion,
  type ImportWarning,
} from '@/domain/statements/reviewStatement';
import type { ColumnMapping, ParsedStatement } from '@/domain/statements/types';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { planImport } from './planImport';
import { runTask, type ProgressOptions } from './reportProgress';

export interface StatementFile {
  profileId: string;
  name: string;
  statement: Statement;
  /** What the user chose for an earlier file with the same header. */
  rememberedMapping?: ColumnMapping;
  /** Each preview reads the picked file again, so it stays open until this call. */
  close(): void;
}

/** What the user can change in the preview. */
export interface ImportChoices {
  columnMapping: ColumnMapping;
  accountChoice?: string;
}

export interface ImportPreview extends ParsedStatement, ImportChoices {
  totals: CurrencyTotals[];
  sources: Source[];
  /** The account of the rows that name no IBAN. */
  chosenSource?: Source;
  duplicateCount: number;
  rowRange?: DateRange;
  /** Absent when the file has neither an operation nor a stated period, and so nothing to import. */
  proposedCoverage?: DateRange;
  question?: ImportQuestion;
  warnings: ImportWarning[];
}

/** One layout serves accounts in several currencies, so a remembered currency leads to a question and is not reused. */
export function getInitialChoices({ statement, rememberedMapping }: StatementFile): ImportChoices {
  return { columnMapping: { columns: statement.detectedColumns, ...rememberedMapping, currency: undefined } };
}

/** Reads the whole file under `choices` and works out what importing it would do. Writes nothing. */
export async function previewImport(
  dependencies: CoreDependencies,
  file: StatementFile,
  choices: ImportChoices,
  options: ProgressOptions = {},
): Promise<ImportPreview> {
  const { profileId, statement, rememberedMapping } = file;
  const { taxId } = selectProfile(dependencies.database, profileId);
  const today = getToday(dependencies);
  const parsed = await runTask(dependencies, options, parseStatement(statement, choices.columnMapping));
  const { rows, rowErrors, titleAccount, isCurrencyAssumed } = parsed;
  const plans = await planImport(dependencies, {
    profileId,
    rows,
    accountChoice: choices.accountChoice,
    emptyAccount: titleAccount,
  });

  return {
    ...parsed,
    ...choices,
    totals: getCurrencyTotals(rows),
    sources: plans.map((plan) => plan.source),
    chosenSource: plans.find((plan) => !(plan.rows[0] ?? titleAccount).accountIban)?.source,
    duplicateCount: sumBy(plans, (plan) => plan.duplicateIds.length),
    rowRange: rows.length > 0 ? getRowRange(rows) : undefined,
    proposedCoverage: rows.length > 0 || rowErrors.length === 0 ? proposeCoverage(parsed, today) : undefined,
    question:
      isCurrencyAssumed && rememberedMapping?.currency
        ? { cause: 'unknownCurrency', text: '' }
        : findQuestion(rowErrors, rows.length),
    warnings: listWarnings(parsed, {
      headers: statement.headers,
      taxId,
      today,
      hasGuessedColumns: statement.isDetectedByContents && choices.columnMapping.columns === statement.detectedColumns,
      similarCount: sumBy(plans, (plan) => plan.similarCount),
    }),
  };
}
