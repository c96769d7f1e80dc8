import { toDecimalString } from '@/domain/money';
import { ACCOUNTS, getHolder } from './accounts';
import type { MonthRecorder } from './monthRecorder';
import { buildCompany } from './parties';

const { freelancerMonobankUah: UAH_ACCOUNT, freelancerMonobankUsd: USD_ACCOUNT } = ACCOUNTS;

const FOREIGN_CLIENT = { name: 'EXAMPLE SOFTWARE LLC' };
const AGENCY = buildCompany('ТОВ "Студія Макет"', 101);
const PUBLISHER = buildCompany('ТОВ "Видавництво Зразок"', 102);
const SCHOOL = buildCompany('ПП "Школа Прототип"', 103);
const COWORKING = buildCompany('ТОВ "Коворкінг Ескіз"', 104);

/** Each is paid in every month whose index is a multiple of `monthInterval`. Amounts are in hryvnias. */
const CARD_PURCHASES = [
  { day: 3, name: 'Інтернет Умовнет', mcc: 4814, minimum: 350, maximum: 350, monthInterval: 1 },
  { day: 4, name: 'Example Cloud', mcc: 7372, minimum: 900, maximum: 1700, monthInterval: 1 },
  { day: 11, name: 'Sample Design Tools', mcc: 5734, minimum: 620, maximum: 690, monthInterval: 1 },
  { day: 17, name: 'Таксі Приклад', mcc: 4121, minimum: 180, maximum: 520, monthInterval: 1 },
  { day: 19, name: 'Канцтовари Чернетка', mcc: 5943, minimum: 240, maximum: 980, monthInterval: 2 },
  { day: 22, name: 'Example Ads', mcc: 7311, minimum: 1500, maximum: 3200, monthInterval: 3 },
  { day: 26, name: 'Техніка Макет', mcc: 5732, minimum: 6000, maximum: 19000, monthInterval: 5 },
];

function recordForeignIncome({ monthIndex, year, month, pickInteger, addOperation }: MonthRecorder): void {
  const dollarCount = 50 * pickInteger('invoice', 56, 70) + 25 * monthIndex;
  const rateMinor = 4110 + 14 * monthIndex;
  const proceedsMinor = dollarCount * rateMinor;
  const transferMinor = Math.round((proceedsMinor * 0.9) / 1000_00) * 1000_00;

  addOperation(
    USD_ACCOUNT,
    5,
    dollarCount * 100,
    FOREIGN_CLIENT,
    `Invoice ${year}-${month}, software development services`,
  );
  addOperation(USD_ACCOUNT, 7, -dollarCount * 100, getHolder(UAH_ACCOUNT), '', {
    time: '11:05:00',
    caption: 'На гривневий рахунок ФОП для переказу на картку',
    wireFields: { currencyCode: 980, operationAmount: -proceedsMinor },
  });
  addOperation(UAH_ACCOUNT, 7, proceedsMinor, getHolder(USD_ACCOUNT), '', {
    time: '11:05:00',
    caption: 'З доларового рахунку ФОП',
  });
  addOperation(UAH_ACCOUNT, 8, -transferMinor, getHolder(ACCOUNTS.freelancerMonobankCard), '', {
    caption: 'На чорну картку',
  });
}

function recordLocalIncome({ monthIndex, month, pickInteger, addOperation }: MonthRecorder): void {
  const invoice = `згідно рахунку № ${monthIndex + 1}`;
  addOperation(
    UAH_ACCOUNT,
    9,
    500_00 * pickInteger('agency', 36, 56),
    AGENCY,
    `Оплата за підтримку сайту ${invoice}/1, без ПДВ`,
  );
  if (month % 3 === 2) {
    addOperation(
      UAH_ACCOUNT,
      23,
      1000_00 * pickInteger('publisher', 24, 48),
      PUBLISHER,
      `Оплата за розробку застосунку ${invoice}/2, без ПДВ`,
    );
  }
  if (month === 4) {
    // 22:30 UTC on 31 March: the first quarter in UTC, the second in Kyiv.
    addOperation(UAH_ACCOUNT, 1, 6000_00, SCHOOL, `Оплата за консультацію ${invoice}/3, без ПДВ`, { time: '01:30:00' });
  }
}

function recordExpenses({ monthIndex, monthName, year, month, pickInteger, addOperation }: MonthRecorder): void {
  addOperation(UAH_ACCOUNT, 2, -5500_00, COWORKING, `Оренда робочого місця за ${monthName}`);
  // Since April 2026 monobank leaves the hold flag on completed card payments.
  const status = year * 100 + month >= 2026_04 ? 'pending' : 'posted';
  for (const { day, name, mcc, minimum, maximum, monthInterval } of CARD_PURCHASES) {
    if (monthIndex % monthInterval !== 0) continue;
    addOperation(UAH_ACCOUNT, day, -100 * pickInteger(name, minimum, maximum), { name }, '', { mcc, status });
  }
}

/** One receipt as the five rows that PrivatBank makes of it. Only the third is income. */
function recordDistributedReceipt({ year, monthIndex, addOperation }: MonthRecorder): void {
  const { freelancerDistribution, freelancerPrivatBankUsd, freelancerPrivatBankUah } = ACCOUNTS;
  const rateMinor = 4110 + 14 * monthIndex;
  const sale = `500.00 USD по курсу ${toDecimalString(rateMinor)}`;
  const transferPurpose = 'Перерахування коштів з розподільчого рахунку';
  const transfer = { id: `8${year}` };

  addOperation(freelancerDistribution, 10, 500_00, { name: 'SAMPLE MEDIA INC' }, `INVOICE ${year}-A CONSULTING`);
  addOperation(freelancerDistribution, 11, -500_00, getHolder(freelancerPrivatBankUsd), transferPurpose, transfer);
  addOperation(freelancerPrivatBankUsd, 11, 500_00, getHolder(freelancerDistribution), transferPurpose, transfer);
  addOperation(freelancerPrivatBankUsd, 12, -500_00, { name: 'Продаж USD клієнта' }, `Продаж ${sale}`);
  addOperation(
    freelancerPrivatBankUah,
    12,
    500 * rateMinor,
    { name: 'Продаж UAH клієнтів' },
    `Гривні від продажу ${sale}`,
  );
}

/** A developer in group 3. He banks with monobank and seldom uses his other two accounts. */
export function recordFreelancerMonth(recorder: MonthRecorder): void {
  const { month, addOperation } = recorder;
  recordForeignIncome(recorder);
  recordLocalIncome(recorder);
  recordExpenses(recorder);
  if (month === 6) recordDistributedReceipt(recorder);
  if (month % 6 === 3) {
    addOperation(
      ACCOUNTS.freelancerPrivatBankUah,
      15,
      12_000_00,
      SCHOOL,
      'Оплата за лекції згідно договору № 4, без ПДВ',
    );
    addOperation(ACCOUNTS.freelancerNovaPay, 18, 4_500_00, PUBLISHER, 'Оплата за технічну рецензію, без ПДВ');
  }
}
