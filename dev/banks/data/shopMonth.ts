import { buildIsoDate } from '@/domain/dates';
import { sumBy } from '@/domain/collections';
import { applyPercent, toDecimalString } from '@/domain/money';
import { formatNumericDate } from '@/utils/format';
import { ACCOUNTS, getHolder } from './accounts';
import type { MonthRecorder } from './monthRecorder';
import { buildCompany, buildIban, buildPerson } from './parties';

const { shopPrivatBank: BANK_ACCOUNT, shopNovaPay: NOVAPAY_ACCOUNT } = ACCOUNTS;

const ACQUIRER = { ...buildCompany('Розрахунки з еквайрингу', 201), iban: buildIban('privatbank', '29249999007201') };
const NOVAPAY = { ...buildCompany('НоваПей', 202), iban: buildIban('novapay', '68609999000207') };
const COFFEE_SUPPLIER = buildCompany('ТОВ "Кава Зразок"', 203);
const TEA_SUPPLIER = buildCompany('ТОВ "Чайний Приклад"', 204);
const LANDLORD = buildCompany('ТОВ "Пасаж Макет"', 205);
const UTILITY = buildCompany('ТОВ "Умовенерго"', 206);
const CARRIER = buildCompany('ТОВ "Доставка Ескіз"', 207);
const OWNER_CARD = getHolder({ customerName: 'shop', iban: buildIban('privatbank', '26209999007004') });

const EMPLOYEES = [
  { party: buildPerson('Зразкова Олена Петрівна', 302), wageMinor: 14_000_00 },
  { party: buildPerson('Макетний Андрій Ігорович', 311), wageMinor: 12_000_00 },
];

/** The accounts follow the Treasury's patterns with region 99, which does not exist. */
const PAYROLL_TAXES = [
  { percent: 18, budgetCode: '11010100', accountNumber: '0333109340000099001', subject: 'ПДФО із заробітної плати' },
  {
    percent: 5,
    budgetCode: '11011000',
    accountNumber: '0313000063000099001',
    subject: 'військовий збір із заробітної плати',
  },
  {
    percent: 22,
    budgetCode: '71010000',
    accountNumber: '0000355609201099001',
    subject: 'ЄСВ із заробітної плати найманих працівників',
  },
];
const NET_WAGE_PERCENT = 77;

/** Sales as a percentage of an average month's, from January on. */
const SEASON_PERCENTS = [88, 92, 104, 98, 95, 86, 82, 90, 102, 108, 118, 140];

function recordSales({ year, month, monthIndex, dayCount, pickInteger, addOperation }: MonthRecorder): void {
  const seasonPercent = SEASON_PERCENTS[month - 1] + monthIndex;
  for (let day = 1; day <= dayCount; day += 1) {
    const grossMinor = seasonPercent * pickInteger(`acquiring${day}`, 6500, 11_500);
    const feeMinor = applyPercent(grossMinor, '1.3');
    const netMinor = grossMinor - feeMinor;
    const purpose = `cmps: 99000001 Відшк ${toDecimalString(netMinor)}грн Ком бан ${toDecimalString(feeMinor)}грн`;
    addOperation(BANK_ACCOUNT, day, netMinor, ACQUIRER, purpose, { time: '06:40:00' });
  }

  let settledMinor = 0;
  for (const day of [4, 11, 18, 25]) {
    const netMinor = applyPercent(seasonPercent * pickInteger(`delivery${day}`, 12_000, 21_000), '99.5');
    const register = `№ ${1000 + monthIndex * 31 + day} від ${formatNumericDate(buildIsoDate(year, month, day))}`;
    addOperation(
      NOVAPAY_ACCOUNT,
      day,
      netMinor,
      NOVAPAY,
      `Переказ коштів по платежам, прийнятим від населення за товари/послуги згідно реєстру ${register}`,
    );
    settledMinor += netMinor;
  }
  const deliveryMinor = 100 * pickInteger('carrier', 2400, 4100);
  const transferMinor = settledMinor - deliveryMinor;
  addOperation(NOVAPAY_ACCOUNT, 26, -deliveryMinor, CARRIER, 'Оплата за послуги доставки відправлень');
  addOperation(NOVAPAY_ACCOUNT, 27, -transferMinor, getHolder(BANK_ACCOUNT), 'Поповнення власного рахунку', {
    time: '12:00:00',
  });
  addOperation(BANK_ACCOUNT, 27, transferMinor, getHolder(NOVAPAY_ACCOUNT), 'Поповнення власного рахунку', {
    time: '12:01:00',
  });
}

function recordExpenses({ month, monthIndex, monthName, pickInteger, addOperation }: MonthRecorder): void {
  const seasonPercent = SEASON_PERCENTS[month - 1] + monthIndex;
  for (const day of [6, 13, 20, 27]) {
    const amountMinor = seasonPercent * pickInteger(`goods${day}`, 38_000, 52_000);
    const supplier = day % 2 === 0 ? COFFEE_SUPPLIER : TEA_SUPPLIER;
    addOperation(
      BANK_ACCOUNT,
      day,
      -amountMinor,
      supplier,
      `Оплата за товар згідно накладної № ${monthIndex * 31 + day}`,
    );
  }
  addOperation(BANK_ACCOUNT, 3, -24_000_00, LANDLORD, `Оренда приміщення за ${monthName}`);
  addOperation(
    BANK_ACCOUNT,
    15,
    -pickInteger('utilities', 2800_00, 5200_00),
    UTILITY,
    'Оплата за електроенергію та комунальні послуги',
  );
  addOperation(
    BANK_ACCOUNT,
    28,
    -200_00,
    { name: 'АТ КБ "ПриватБанк"' },
    `Комісія за обслуговування рахунку за ${monthName}`,
  );
  addOperation(
    BANK_ACCOUNT,
    28,
    -1000_00 * pickInteger('drawings', 55, 70),
    OWNER_CARD,
    'Перерахування чистого підприємницького доходу',
  );
}

function recordPayroll({ monthName, addOperation }: MonthRecorder): void {
  for (const { party, wageMinor } of EMPLOYEES) {
    addOperation(
      BANK_ACCOUNT,
      28,
      -applyPercent(wageMinor, NET_WAGE_PERCENT),
      party,
      `Заробітна плата за ${monthName}`,
    );
  }
  const payrollMinor = sumBy(EMPLOYEES, (employee) => employee.wageMinor);
  for (const { percent, budgetCode, accountNumber, subject } of PAYROLL_TAXES) {
    const name = budgetCode.startsWith('7') ? 'ГУ ДПС в Умовній обл.' : `ГУК в Умовній обл./${budgetCode}`;
    const recipient = { ...buildCompany(name, 208), iban: buildIban('treasury', accountNumber) };
    addOperation(BANK_ACCOUNT, 28, -applyPercent(payrollMinor, percent), recipient, `101 ${subject} за ${monthName}`, {
      budgetCode,
    });
  }
}

/** A coffee and tea shop in group 2, with a card terminal, orders paid on delivery and two employees. */
export function recordShopMonth(recorder: MonthRecorder): void {
  recordSales(recorder);
  recordExpenses(recorder);
  recordPayroll(recorder);
}
