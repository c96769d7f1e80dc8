import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { NextReturnCard } from '@/components/reports/NextReturnCard';
import { ReportLinks } from '@/components/reports/ReportLinks';
import { ReturnRow } from '@/components/reports/ReturnRow';
import { YearSelector } from '@/components/reports/YearSelector';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { getYear } from '@/domain/dates';
import { getRuleYear } from '@/domain/tax/ruleYears';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useToday } from '@/hooks/useToday';
import { findNextReturn, listReturns, type TaxReturn } from '@/services/filings/returns';

export function ReportsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [selectedYear, setSelectedYear] = useState<number>();
  const taxReturns = useDataQuery(listReturns, useActiveProfile().id).filter(({ period }) => period.startDate <= today);

  const nextReturn = findNextReturn(taxReturns);
  const years = [...new Set(taxReturns.map(({ period }) => getYear(period.endDate)))];
  const year = selectedYear ?? getYear((nextReturn ?? taxReturns.at(-1))?.period.endDate ?? today);
  const yearReturns = taxReturns.filter(({ period }) => getYear(period.endDate) === year).reverse();
  const openReturn = ({ obligationId }: TaxReturn) => navigation.navigate('Filing', { obligationId });

  return (
    <Screen title={t('common.tabs.Reports')} testID="reports">
      <ReadOnlyNotice />
      {nextReturn && <NextReturnCard taxReturn={nextReturn} onOpen={() => openReturn(nextReturn)} />}
      {!getRuleYear(getYear(today)) && (
        <Notice tone="warning" message={t('reports.list.noRules', { year: getYear(today) })} />
      )}
      {taxReturns.length > 0 && (
        <Section title={t('reports.list.title')}>
          <YearSelector years={years} value={year} onChange={setSelectedYear} />
          <RowGroup>
            {yearReturns.map((taxReturn) => (
              <ReturnRow key={taxReturn.obligationId} taxReturn={taxReturn} onPress={() => openReturn(taxReturn)} />
            ))}
          </RowGroup>
        </Section>
      )}
      <ReportLinks />
      <Notice message={t('reports.disclaimer')} />
    </Screen>
  );
}
