import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { UNITS } from '@/domain/register/forms';
import type { Product } from '@/domain/register/types';
import { formatMoney } from './format';

/** `23 год 5 хв`, rounded up so that any remaining time shows as at least a minute. */
export function formatDuration(t: TFunction, durationMs: number): string {
  const totalMinutes = Math.ceil(Math.max(durationMs, 0) / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [
    hours > 0 && t('register.hours', { hours }),
    (minutes > 0 || hours === 0) && t('register.minutes', { minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** The text of a quantity field: `0,33`. */
export function formatQuantityInput(qty: number): string {
  return String(qty).replace('.', ',');
}

/** `186,00 ₴ / кг` */
export function formatUnit(t: TFunction, unit: string): string {
  const name = UNITS.find(({ symbol }) => symbol === unit)?.name;
  return name ? t(`register.units.${name}`) : unit;
}

export function formatUnitPrice(t: TFunction, { priceMinor, unit }: Product): string {
  return `${formatMoney(priceMinor)} / ${formatUnit(t, unit)}`;
}
