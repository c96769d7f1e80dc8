import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PERIOD_UNITS } from '@/domain/insights/periods';
import type { PeriodSelection } from '@/hooks/insights/usePeriodSelection';
import { useDateFormats } from '@/hooks/useDateFormats';
import { capitalizeText } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Inline } from '../ui/Inline';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stack } from '../ui/Stack';

interface Props {
  selection: PeriodSelection;
}

export function PeriodPicker({ selection: { period, bounds, setUnit, shiftBy } }: Props) {
  const { t } = useTranslation();
  const { formatPeriod, formatDayMonth } = useDateFormats();
  const options = PERIOD_UNITS.map((unit) => ({ value: unit, label: t(`insights.period.${unit}`) }));

  return (
    <Stack>
      <SegmentedControl label={t('insights.period.label')} options={options} value={period.unit} onChange={setUnit} />
      <Inline>
        <IconButton
          icon="chevron-left"
          label={t('insights.period.previous')}
          isDisabled={period.startDate <= bounds.startDate}
          onPress={() => shiftBy(-1)}
        />
        <View accessible aria-live="polite" style={styles.name}>
          <AppText variant="section" align="center">
            {capitalizeText(formatPeriod(period))}
          </AppText>
          {period.endDate > bounds.endDate && (
            <AppText variant="note" color="muted" align="center">
              {t('insights.period.upTo', { date: formatDayMonth(bounds.endDate) })}
            </AppText>
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label={t('insights.period.next')}
          isDisabled={period.endDate >= bounds.endDate}
          onPress={() => shiftBy(1)}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
