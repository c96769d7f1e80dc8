import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, radii, scaleSize, sizes } from '@/constants/theme';
import type { Figures } from '@/domain/insights/performance';
import type { Plot } from './ChartFrame';

interface Props {
  plot: Plot;
  /** Undefined for a month without data, which shows an empty track. */
  monthFigures: (Figures | undefined)[];
  selectedIndex: number;
}

export const BAR_COLORS = { income: colors.accent, costs: colors.heroStart };

const GRADIENT_ID = 'income-bar';
const MAX_BAR_WIDTH = scaleSize(14);
const BAR_WIDTH_RATIO = 0.3;
const TRACK_WIDTH_RATIO = 0.86;
const TRACK_OPACITIES = { normal: 0.05, selected: 0.2 };

export function sumCosts({ expenses, taxes = 0 }: Figures): number {
  return expenses + taxes;
}

export function MonthBars({ plot: { width, top, bottom, getY }, monthFigures, selectedIndex }: Props) {
  const columnWidth = width / monthFigures.length;
  const trackWidth = columnWidth * TRACK_WIDTH_RATIO;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  function getBarProps(amountMinor: number) {
    const height = Math.abs(getY(amountMinor) - getY(0));
    return { y: getY(Math.max(amountMinor, 0)), height, width: barWidth, rx: barWidth / 3 };
  }

  const columns = monthFigures.map((figures, index) => {
    const centerX = (index + 0.5) * columnWidth;
    return (
      <G key={index}>
        <Rect
          x={centerX - trackWidth / 2}
          y={top}
          width={trackWidth}
          height={bottom - top}
          rx={radii.small}
          fill={colors.accent}
          fillOpacity={index === selectedIndex ? TRACK_OPACITIES.selected : TRACK_OPACITIES.normal}
        />
        {figures && (
          <>
            <Rect
              {...getBarProps(figures.income)}
              x={centerX - barWidth - sizes.border}
              fill={`url(#${GRADIENT_ID})`}
            />
            <Rect {...getBarProps(sumCosts(figures))} x={centerX + sizes.border} fill={BAR_COLORS.costs} />
          </>
        )}
      </G>
    );
  });

  return (
    <>
      <Defs>
        <LinearGradient id={GRADIENT_ID} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.3} stopColor={BAR_COLORS.income} />
          <Stop offset={1} stopColor={BAR_COLORS.income} stopOpacity={0.55} />
        </LinearGradient>
      </Defs>
      {columns}
    </>
  );
}
