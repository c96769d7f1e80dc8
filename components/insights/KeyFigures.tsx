import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/constants/theme';
import { calculateChange, type FigureName } from '@/domain/insights/performance';
import type { Period } from '@/domain/insights/periods';
import { useFigureText } from '@/hooks/insights/useFigureText';
import { useDateFormats } from '@/hooks/useDateFormats';
import type { PerformanceReport } from '@/services/insights/getPerformanceReport';
import { AppText } from '../ui/AppText';
import { FigureCard } from '../ui/FigureCard';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';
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

function getChangeColor(name: FigureName, change: number): ColorName {
  if (change === 0) return 'muted';
  const isImprovement = name === 'income' ? change > 0 : change < 0;
  return isImprovement ? 'success' : 'danger';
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
              note={change && formatChange(change)}
              noteColor={change && getChangeColor(name, change.value)}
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
