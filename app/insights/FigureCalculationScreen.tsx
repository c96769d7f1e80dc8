import { useTranslation } from 'react-i18next';
import { PaidGate } from '@/components/account/PaidGate';
import { FigureParts } from '@/components/insights/FigureParts';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { ValueRow } from '@/components/ui/ValueRow';
import { calculateChange, type FigureName } from '@/domain/insights/performance';
import { useFigureText } from '@/hooks/insights/useFigureText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { getPerformanceReport } from '@/services/insights/getPerformanceReport';
import { capitalizeText } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';
import type { InsightRoutes } from './routes';

/** The figures that are computed from other figures. The rest are sums. */
const FORMULAS: Partial<Record<FigureName, { operand: FigureName; prefix: string }[]>> = {
  profit: [
    { operand: 'income', prefix: '' },
    { operand: 'expenses', prefix: '− ' },
    { operand: 'taxes', prefix: '− ' },
  ],
  burden: [
    { operand: 'taxes', prefix: '' },
    { operand: 'income', prefix: '÷ ' },
  ],
};

export function FigureCalculationScreen({ route }: ScreenProps<InsightRoutes['FigureCalculation']>) {
  const { name, period } = route.params;
  const { t } = useTranslation();
  const { formatPeriod } = useDateFormats();
  const { getLabel, formatValue, formatChange } = useFigureText();
  const report = useDataQuery(getPerformanceReport, useActiveProfile().id, period);
  const { previous } = report;
  const { figures, range } = report.current;
  const change = calculateChange(name, figures, previous?.figures);

  return (
    <SheetScreen title={t('tax.calculation.title')} subtitle={capitalizeText(formatPeriod(range))}>
      <PaidGate feature="performance">
        <Card testID="formula">
          {FORMULAS[name]?.map(({ operand, prefix }) => (
            <ValueRow key={operand} label={prefix + getLabel(operand, figures)} value={formatValue(operand, figures)} />
          ))}
          {FORMULAS[name] && <Divider />}
          <ValueRow isTotal label={getLabel(name, figures)} value={formatValue(name, figures)} />
          <AppText variant="note" color="muted">
            {t(`insights.calculation.${name}`)}
          </AppText>
        </Card>
        <FigureParts name={name} report={report} />
        {previous && change && (
          <Section title={t('insights.calculation.comparison')} testID="comparison">
            <Card>
              <ValueRow
                label={t('insights.calculation.previous')}
                note={formatPeriod(previous.range)}
                value={formatValue(name, previous.figures)}
              />
              <ValueRow label={t('insights.calculation.change')} value={formatChange(change)} />
              {range.endDate < period.endDate && (
                <AppText variant="note" color="muted">
                  {t('insights.calculation.runningPeriod')}
                </AppText>
              )}
            </Card>
          </Section>
        )}
      </PaidGate>
    </SheetScreen>
  );
}
