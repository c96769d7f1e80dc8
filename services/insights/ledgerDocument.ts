import type { IsoDate } from '@/domain/dates';
import type { ForeignAmount, Ledger, LedgerAmounts, LedgerDay } from '@/domain/insights/ledger';
import type { Profile } from '@/domain/profiles/types';
import type { Language } from '@/domain/settings';
import { i18n } from '@/locales/i18n';
import { createDateFormats } from '@/utils/format';
import { formatSectionTitle } from '@/utils/ledgerText';

/** A day with several foreign amounts takes a row for each; only the first row has `amounts`. */
export interface DayRow {
  kind: 'day';
  date: IsoDate;
  amounts?: LedgerAmounts;
  foreignAmount?: ForeignAmount;
  counterparties?: string;
}

export interface TotalRow {
  kind: 'monthTotal' | 'total';
  title: string;
  amounts: LedgerAmounts;
}

/** The content that the workbook and the PDF share. */
export interface LedgerDocument {
  language: Language;
  title: string;
  owner: string;
  /** Present when the totals may be incomplete. */
  warning: string | undefined;
  rows: (DayRow | TotalRow)[];
}

interface DocumentInput {
  ledger: Ledger;
  profile: Profile;
  language: Language;
  hasGaps: boolean;
  hasMissingRates: boolean;
  counterpartiesByDate: Map<IsoDate, string>;
}

function listDayRows(day: LedgerDay, counterparties: string | undefined): DayRow[] {
  const { date, foreignAmounts } = day;
  return [
    { kind: 'day', date, counterparties, amounts: day, foreignAmount: foreignAmounts.at(0) },
    ...foreignAmounts.slice(1).map((foreignAmount): DayRow => ({ kind: 'day', date, foreignAmount })),
  ];
}

export function buildLedgerDocument(input: DocumentInput): LedgerDocument {
  const { ledger, profile, language, hasGaps, hasMissingRates, counterpartiesByDate } = input;
  const t = i18n.getFixedT(language);
  const causes = [
    hasGaps && t('insights.document.gaps'),
    hasMissingRates && t('insights.document.missingRates'),
  ].filter(Boolean);

  return {
    language,
    title: t('insights.document.title', { period: createDateFormats(language).formatPeriod(ledger.range) }),
    owner: t('insights.document.owner', { name: profile.name, taxId: profile.taxId }),
    warning: causes.length > 0 ? t('insights.document.warning', { causes: causes.join('; ') }) : undefined,
    rows: ledger.sections.flatMap((section): LedgerDocument['rows'] => [
      ...section.days.flatMap((day) => listDayRows(day, counterpartiesByDate.get(day.date))),
      {
        kind: section.kind === 'month' ? 'monthTotal' : 'total',
        title: formatSectionTitle(language, section),
        amounts: section,
      },
    ]),
  };
}
