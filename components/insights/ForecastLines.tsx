import { area, curveStepAfter, line } from 'd3-shape';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors, scaleSize, sizes, spacing } from '@/constants/theme';
import { countDaysBetween, type IsoDate } from '@/domain/dates';
import type { LimitForecast } from '@/domain/insights/limitForecast';
import { getYearRange } from '@/domain/periods';
import type { Plot } from './ChartFrame';

interface Props {
  plot: Plot;
  forecast: LimitForecast;
}

export const LINE_COLORS = { actual: colors.accent, forecast: colors.heroStart, limit: colors.danger };

const MARKER_RADIUS = scaleSize(5);
const GRADIENT_ID = 'income-area';

export function ForecastLines({ plot: { width, getY }, forecast }: Props) {
  const { usage, runningTotals, forecastMinor, limitDate, isYearOver } = forecast;
  const { startDate, endDate } = getYearRange(usage.year);
  const dayWidth = (width - 2 * MARKER_RADIUS) / countDaysBetween(startDate, endDate);
  const getX = (date: IsoDate) => MARKER_RADIUS + countDaysBetween(startDate, date) * dayWidth;

  const todayX = getX(usage.range.endDate);
  const usedY = getY(usage.usedMinor);
  const limitY = getY(usage.limitMinor);
  const points: [number, number][] = [
    [getX(usage.range.startDate), getY(0)],
    ...runningTotals.map(({ date, amountMinor }): [number, number] => [getX(date), getY(amountMinor)]),
    [todayX, usedY],
  ];
  const markerProps = { r: MARKER_RADIUS, stroke: colors.card, strokeWidth: sizes.borderStrong };

  return (
    <>
      <Defs>
        <LinearGradient id={GRADIENT_ID} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={LINE_COLORS.actual} stopOpacity={0.4} />
          <Stop offset={1} stopColor={LINE_COLORS.actual} stopOpacity={0.05} />
        </LinearGradient>
      </Defs>
      <Path d={area().y0(getY(0)).curve(curveStepAfter)(points) ?? ''} fill={`url(#${GRADIENT_ID})`} />
      <Line x2={width} y1={limitY} y2={limitY} stroke={LINE_COLORS.limit} strokeWidth={sizes.border} />
      <Path
        d={line().curve(curveStepAfter)(points) ?? ''}
        fill="none"
        stroke={LINE_COLORS.actual}
        strokeWidth={sizes.borderStrong}
        strokeLinejoin="round"
      />
      {!isYearOver && (
        <Line
          x1={todayX}
          y1={usedY}
          x2={getX(endDate)}
          y2={getY(forecastMinor)}
          stroke={LINE_COLORS.forecast}
          strokeWidth={sizes.borderStrong}
          strokeDasharray={[spacing.xs, spacing.xs]}
        />
      )}
      {limitDate && <Circle {...markerProps} cx={getX(limitDate)} cy={limitY} fill={LINE_COLORS.limit} />}
      <Circle {...markerProps} cx={todayX} cy={usedY} fill={LINE_COLORS.actual} />
    </>
  );
}
