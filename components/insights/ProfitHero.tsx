import { useTranslation } from 'react-i18next';
import { calculateChange } from '@/domain/insights/performance';
import { useFigureText } from '@/hooks/insights/useFigureText';
import type { PerformanceReport } from '@/services/insights/getPerformanceReport';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { HeroCard, heroStyles } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Inline';
import { Touchable } from '../ui/Touchable';
import { HeroFigure } from './HeroFigure';

interface Props {
  report: PerformanceReport;
  onPress: () => void;
}

export function ProfitHero({ report: { current, previous }, onPress }: Props) {
  const { t } = useTranslation();
  const { getLabel, formatChange } = useFigureText();
  const change = calculateChange('profit', current.figures, previous?.figures);

  return (
    <Touchable testID="profit" onPress={() => onPress()}>
      <HeroCard>
        <HeroFigure label={getLabel('profit', current.figures)} amountMinor={current.figures.profit} />
        <Inline gap="md" isWrapping style={heroStyles.smallText}>
          {change && (
            <Badge
              label={formatChange(change)}
              tone={change.value < 0 ? 'danger' : 'success'}
              icon={change.value < 0 ? 'trending-down' : 'trending-up'}
            />
          )}
          <Inline gap="xxs">
            <AppText variant="caption" color="onHero">
              {t('tax.calculation.title')}
            </AppText>
            <Icon name="chevron-right" size="small" color="onHero" />
          </Inline>
        </Inline>
      </HeroCard>
    </Touchable>
  );
}
