import { nice, ticks } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, scaleSize, spacing, typography } from '@/constants/theme';
import { formatDecimal } from '@/utils/format';
import { AxisLabel } from './AxisLabel';

export interface Plot {
  width: number;
  /** The y coordinates of the highest and lowest grid line. */
  top: number;
  bottom: number;
  getY: (amountMinor: number) => number;
}

interface Props extends Omit<ViewProps, 'children'> {
  /** The amounts that the vertical axis must hold. It always includes zero. */
  amountsMinor: number[];
  /** One for each equal column of the plot. */
  columnLabels: string[];
  selectedIndex?: number;
  onColumnPress?: (index: number) => void;
  children: (plot: Plot) => ReactNode;
}

const PLOT_HEIGHT = scaleSize(168);
const PLOT_INSET = spacing.sm;
const AXIS_WIDTH = scaleSize(28);
const COLUMN_LABEL_WIDTH = scaleSize(34);
const TICK_COUNT = 4;
/** Gives an empty chart an axis. */
const MIN_AXIS_MINOR = 100_00;

function getAxisUnit(maxMinor: number) {
  if (maxMinor >= 1_000_000_00) return { name: 'millions', sizeMinor: 1_000_000_00 } as const;
  if (maxMinor >= 1_000_00) return { name: 'thousands', sizeMinor: 1_000_00 } as const;
  return { name: 'hryvnias', sizeMinor: 1_00 } as const;
}

/** The axes and grid of a chart of amounts. Columns are too narrow to be buttons, so the plot is one touch target. */
export function ChartFrame({
  amountsMinor,
  columnLabels,
  selectedIndex,
  onColumnPress,
  children,
  ...viewProps
}: Props) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [minMinor, maxMinor] = nice(
    Math.min(0, ...amountsMinor),
    Math.max(MIN_AXIS_MINOR, ...amountsMinor),
    TICK_COUNT,
  );
  const tickAmounts = ticks(minMinor, maxMinor, TICK_COUNT);
  const unit = getAxisUnit(Math.max(maxMinor, -minMinor));
  const columnWidth = width / columnLabels.length;
  const top = PLOT_INSET;
  const bottom = PLOT_HEIGHT - PLOT_INSET;
  const getY = (amountMinor: number) => bottom - ((amountMinor - minMinor) / (maxMinor - minMinor)) * (bottom - top);
  const labelInterval = columnWidth < COLUMN_LABEL_WIDTH ? 2 : 1;
  const isLabelShown = (index: number) => width > 0 && (index - (selectedIndex ?? 0)) % labelInterval === 0;

  return (
    <View accessible {...viewProps}>
      <AxisLabel style={styles.unit}>{t(`insights.chart.units.${unit.name}`)}</AxisLabel>
      <View>
        {tickAmounts.map((amountMinor) => (
          <AxisLabel key={amountMinor} style={[styles.tick, { top: getY(amountMinor) }]}>
            {formatDecimal(amountMinor / unit.sizeMinor)}
          </AxisLabel>
        ))}
        <View
          testID="plot"
          style={styles.plot}
          // A screen that is covered by another may report no width.
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          onStartShouldSetResponder={() => onColumnPress !== undefined}
          onResponderRelease={({ nativeEvent }) => onColumnPress?.(Math.floor(nativeEvent.locationX / columnWidth))}
        >
          {width > 0 && (
            <Svg width={width} height={PLOT_HEIGHT}>
              {tickAmounts.map(getY).map((y) => (
                <Line
                  key={y}
                  x2={width}
                  y1={y}
                  y2={y}
                  stroke={colors.border}
                  strokeDasharray={[spacing.xxs, spacing.xs]}
                />
              ))}
              {children({ width, top, bottom, getY })}
            </Svg>
          )}
        </View>
      </View>
      <View style={styles.columnLabels}>
        {columnLabels.map(
          (label, index) =>
            isLabelShown(index) && (
              <AxisLabel
                key={label}
                isSelected={index === selectedIndex}
                style={[styles.columnLabel, { left: (index + 0.5) * columnWidth }]}
              >
                {label}
              </AxisLabel>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { marginBottom: spacing.xs },
  tick: { position: 'absolute', marginTop: -typography.tab.lineHeight / 2 },
  plot: { height: PLOT_HEIGHT, marginLeft: AXIS_WIDTH, pointerEvents: 'box-only' },
  columnLabels: { height: typography.tab.lineHeight, marginLeft: AXIS_WIDTH },
  columnLabel: {
    position: 'absolute',
    width: COLUMN_LABEL_WIDTH,
    marginLeft: -COLUMN_LABEL_WIDTH / 2,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
});
