import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { calculateChange, type FigureName } from '@/domain/insights/performance';
import type { Period } from '@/domain/insights/periods';
import { useFigureText } from '@/hooks/insights/useFigureText';
import { useDateFormats } from '@/hooks/useDateFormats';
import type { PerformanceReport } from '@/services/insights/getPerformanceReport';
import { AppText } from '../ui/AppText';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';
import { FigureCard } from './FigureCard';
import { ProfitHero } from './ProfitHero';

interface Props {
  period: Period;
  report: PerformanceReport;
}

const CARDS = [
  { name: 'income', icon: 'arrow-down-left', tone: 'success' },
  { name: 'expenses', icon: 'arrow-up-right', tone: 'danger' },
  { name: 'taxes', icon: 'file-text', tone: 'warning' },
  { name: 'burden', icon: 'percent', tone: 'accent' },
] as const;

function getTrendAppearance(name: FigureName, change: number) {
  if (change === 0) return { icon: 'minus', color: 'muted' } as const;
  const isImprovement = name === 'income' ? change > 0 : change < 0;
  return { icon: change > 0 ? 'trending-up' : 'trending-down', color: isImprovement ? 'success' : 'danger' } as const;
}

export function KeyFigures({ period, report }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useDateFormats();
  const { getLabel, formatValue, formatChange } = useFigureText();
  const { current, previous, isPreviousIncomplete } = report;
  const openCalculation = (name: FigureName) => navigation.navigate('FigureCalculation', { name, period });

  return (
    <Stack>
      <ProfitHero report={report} onPress={() => openCalculation('profit')} />
      <Inline gap="md" isWrapping>
        {CARDS.map(({ name, icon, tone }) => {
          const change = calculateChange(name, current.figures, previous?.figures);
          return (
            <FigureCard
              key={name}
              icon={icon}
              tone={tone}
              label={getLabel(name, current.figures)}
              value={formatValue(name, current.figures)}
              trend={change && { text: formatChange(change), ...getTrendAppearance(name, change.value) }}
              onPress={() => openCalculation(name)}
            />
          );
        })}
      </Inline>
      {previous && (
        <AppText variant="note" color="muted" align="center">
          {t(
            isPreviousIncomplete ? 'insights.performance.comparedWithIncomplete' : 'insights.performance.comparedWith',
            { period: formatPeriod(previous.range) },
          )}
        </AppText>
      )}
    </Stack>
  );
}
