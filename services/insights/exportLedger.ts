import { selectMainCounterparties } from '@/db/ledgerTotals';
import { selectProfile } from '@/db/profiles';
import { groupBy } from '@/domain/collections';
import type { DateRange, IsoDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { getTotalsRange, type Ledger } from '@/domain/insights/ledger';
import type { Language } from '@/domain/settings';
import { i18n } from '@/locales/i18n';
import { hasPaidAccess } from '../account/entitlement';
import { trackEvent } from '../analytics/trackEvent';
import type { AppDependencies } from '../dependencies';
import { reportProgress } from '../imports/reportProgress';
import { recordSuccess } from '../ratingPrompt';
import { runInBackground } from '../runInBackground';
import { getIncomeCompleteness, hasUnrecordedDays } from '../tax/getIncomeCompleteness';
import { getLedger } from './getLedger';
import { buildLedgerDocument, type LedgerDocument } from './ledgerDocument';
import { A4_PAGE_SIZE, renderLedgerHtml } from './renderLedgerHtml';

const MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
};

const MAX_NAME_COUNT_PER_DAY = 3;

export type LedgerFormat = keyof typeof MIME_TYPES;

interface ExportRequest {
  profileId: string;
  range: DateRange;
  format: LedgerFormat;
  language: Language;
  /** Receives the completed fraction, 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** This is the slow part of an export, so it yields to the UI after each month. */
async function loadCounterparties(dependencies: AppDependencies, request: ExportRequest, ledger: Ledger) {
  const t = i18n.getFixedT(request.language);
  const months = ledger.sections.filter(({ days }) => days.length > 0);
  const textsByDate = new Map<IsoDate, string>();

  for (const [index, { range }] of months.entries()) {
    const rows = selectMainCounterparties(dependencies.database, request.profileId, range, MAX_NAME_COUNT_PER_DAY);
    for (const [date, dayRows] of groupBy(rows, (row) => row.date)) {
      const names = dayRows.map(({ name }) => name).join('; ');
      const otherCount = dayRows[0].nameCount - dayRows.length;
      textsByDate.set(date, otherCount > 0 ? `${names} ${t('insights.document.moreNames', { otherCount })}` : names);
    }
    // The last step of the progress is writing the file.
    await reportProgress(dependencies, request, (index + 1) / (months.length + 1));
  }
  return textsByDate;
}

async function renderFile({ printer }: AppDependencies, format: LedgerFormat, document: LedgerDocument) {
  if (format === 'pdf') return printer.renderPdf(renderLedgerHtml(document), A4_PAGE_SIZE);
  const { writeLedgerWorkbook } = require('./writeLedgerWorkbook') as typeof import('./writeLedgerWorkbook');
  return writeLedgerWorkbook(document);
}

/** Builds the ledger file and opens the share sheet with it. */
export async function exportLedger(dependencies: AppDependencies, request: ExportRequest): Promise<void> {
  const { profileId, range, format, language } = request;
  if (!hasPaidAccess(dependencies)) {
    throw new AppError('insights.errors.paidOnly', 'exportLedger: the entitlement tier is free');
  }

  await reportProgress(dependencies, request, 0);
  const ledger = getLedger(dependencies, profileId, range);
  if (!ledger) {
    throw new AppError(
      'insights.errors.emptyRange',
      `exportLedger: range=${range.startDate}..${range.endDate} has no day between regDate and today`,
    );
  }

  const totalsRange = getTotalsRange(ledger.range);
  const document = buildLedgerDocument({
    ledger,
    language,
    profile: selectProfile(dependencies.database, profileId),
    hasGaps: hasUnrecordedDays(dependencies, profileId, totalsRange),
    hasMissingRates: getIncomeCompleteness(dependencies, profileId, totalsRange).missingRateCount > 0,
    counterpartiesByDate: await loadCounterparties(dependencies, request, ledger),
  });
  const bytes = await renderFile(dependencies, format, document);
  await reportProgress(dependencies, request, 1);

  const name = `${i18n.getFixedT(language)('insights.document.fileName', { ...ledger.range })}.${format}`;
  await dependencies.files.shareFile({ name, bytes, mimeType: MIME_TYPES[format] });
  trackEvent(dependencies, 'ledgerExported');
  runInBackground(dependencies, recordSuccess(dependencies));
}
