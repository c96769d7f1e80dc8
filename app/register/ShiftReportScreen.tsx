import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PrintoutActions } from '@/components/register/PrintoutActions';
import { ShiftHero } from '@/components/register/ShiftHero';
import { TestModeNotice } from '@/components/register/TestModeNotice';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import { getKyivDate } from '@/domain/dates';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getShiftReport } from '@/services/register/queries';
import { buildReportPrintout, listReportSections } from '@/services/register/reportPrintout';
import { formatNumericDate } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';

export function ShiftReportScreen({ route }: ScreenProps<{ shiftId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useDataQuery(getShiftReport, route.params.shiftId);
  const { shift, totals, receipts } = report;
  const localReceiptCount = receipts.filter(({ items }) => items.length > 0).length;

  return (
    <Screen
      title={t(shift.zNumber ? 'register.report.z' : 'register.report.x')}
      subtitle={formatNumericDate(getKyivDate(shift.openedAt))}
      actions={<PrintoutActions printout={buildReportPrintout(report)} />}
    >
      {shift.isTest && <TestModeNotice />}
      {shift.zNumber !== null && (
        <Notice tone="success" message={t('register.report.registered', { number: shift.zNumber })} />
      )}
      {shift.zNumber === null && shift.status === 'closed' && <Notice message={t('register.report.closedElsewhere')} />}
      {totals.sales.receiptCount + totals.refunds.receiptCount !== localReceiptCount && (
        <Notice tone="warning" message={t('register.report.otherReceipts')} />
      )}
      <ShiftHero report={report} />
      <RowGroup>
        <ListRow
          title={t('register.history.shiftReceipts')}
          value={String(receipts.length)}
          leading={<IconTile icon="list" size="medium" />}
          onPress={() => navigation.navigate('ShiftReceipts', route.params)}
        />
      </RowGroup>
      {listReportSections(t, report).map(({ title, lines }) => (
        <Section key={title} title={title}>
          <Card>
            {lines.map(({ text, value, isBold }) => (
              <ValueRow key={text} label={text} value={value} isTotal={isBold} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
