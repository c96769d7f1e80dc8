import { millisecondsInMinute } from 'date-fns/constants';
import { shiftDays } from '@/domain/dates';
import type { CartItem, PaymentMethod } from '@/domain/register/types';
import { getToday } from '@/services/getToday';
import { issueCashMovement, issueRefund, issueSale } from '@/services/register/receipts';
import { connectRegister, fetchOwnRegisters } from '@/services/register/setup';
import { requireOpenShift } from '@/services/register/shiftRecords';
import { closeShift, openShift } from '@/services/register/shifts';
import { getKeyStatus } from '@/services/signature/signatureKey';
import type { DevEnvironment } from '../environment';

function createItem(name: string, priceMinor: number, qty = 1, unit = 'шт'): CartItem {
  return { name, priceMinor, qty, unit, vatPercent: null };
}

const DAILY_SALES: { payment: PaymentMethod; items: CartItem[]; isRefunded?: boolean }[][] = [
  [
    { payment: 'cash', items: [createItem('Американо', 55_00, 2), createItem('Печиво', 186_00, 0.33, 'кг')] },
    { payment: 'card', items: [createItem('Кава в зернах', 340_00)] },
    { payment: 'card', items: [createItem('Горнятко', 220_00)], isRefunded: true },
  ],
  [
    { payment: 'card', items: [createItem('Капучино', 70_00, 2), createItem('Круасан', 65_00, 2)] },
    { payment: 'cash', items: [createItem('Еспресо', 45_00)] },
    { payment: 'cash', items: [createItem('Чай', 50_00, 3), createItem('Сирник', 95_00, 2)] },
  ],
];

/** Gives the profile a key, a register, recent items and a closed shift on each of the two previous days. */
export async function setUpDemoRegister(
  { dependencies, clock, cabinet }: Pick<DevEnvironment, 'dependencies' | 'clock' | 'cabinet'>,
  profileId: string,
): Promise<void> {
  if (getKeyStatus(dependencies, profileId).state === 'absent') await cabinet.installTestKey(profileId);
  const [details] = await fetchOwnRegisters(dependencies, profileId);
  connectRegister(dependencies, profileId, { details, isTestMode: false });

  const createKey = () => ({ profileId, receiptId: dependencies.random.createId() });
  const startTime = clock.getNow().getTime();
  const today = getToday(dependencies);
  for (const [dayIndex, sales] of DAILY_SALES.entries()) {
    clock.setDate(shiftDays(today, dayIndex - DAILY_SALES.length), '08:30:00');
    await openShift(dependencies, profileId);
    if (dayIndex === 0) await issueCashMovement(dependencies, createKey(), { kind: 'deposit', amountMinor: 500_00 });
    for (const sale of sales) {
      clock.advanceTime(173 * millisecondsInMinute);
      const { id: saleId } = await issueSale(dependencies, createKey(), sale);
      if (sale.isRefunded) await issueRefund(dependencies, createKey(), { saleId, quantities: [1] });
    }
    clock.advanceTime(115 * millisecondsInMinute);
    await closeShift(dependencies, requireOpenShift(dependencies.database, profileId).id);
  }
  clock.advanceTime(startTime - clock.getNow().getTime());
  dependencies.dataChanges.notify();
}
