import { FREELANCER } from '@/dev/demo/profiles';
import { deriveTransaction } from '@/domain/transactions/deriveTransaction';
import { buildRow } from '../../support/statements';

function deriveRow(overrides, { vatPayer = false, vatPercent = null, rate = null } = {}) {
  const context = {
    owner: { ...FREELANCER, ibans: [] },
    taxRegimes: [{ startDate: '2019-03-14', group: 3, vatPayer }],
    counterpartyRules: new Map([['приклад', [{ direction: 'credit', vatPercent }]]]),
    recordsCashIncome: false,
  };
  return deriveTransaction(buildRow(overrides), context, { rate });
}

describe('the acquiring fee', () => {
  it.each([
    [4_935_00, 'cmps: 12, Кiльк тр 7шт. Вiдшк 4935.00грн. Ком бан 65.00грн.', 5_000_00],
    [987_00, 'Покриття за проведені трансакції MI000001, Загалом 1000 грн. Комісія банку 13 грн.', 1_000_00],
    [1_974_00, 'Зарах.еквайрінг; сума 2000.00грн; комісія 26.00грн', 2_000_00],
    [788_00, 'Plateji LiqPay za 11.04.2026, kom.banka 12.00', 800_00],
    [9_650_00, 'Переказ за операції 01.05.2026-03.05.2026, утримано винагор. 350.00 грн', 10_000_00],
    [98_700_00, 'Еквайринг, комісія 1,3% - 1 300,00 грн', 100_000_00],
    [987_00, 'Еквайринг за 01.07.2026, загалом 1000,00 грн', 1_000_00],
    [987_00, 'Еквайринг, комісія 1,3%', 1_000_00],
    [975_00, 'Еквайринг. Комісія банку 13.00 грн, комісія платіжної системи 12.00 грн', 1_000_00],
    [975_00, 'Еквайринг. Комісія 25.00 грн, у т.ч. комісія платіжної системи 12.00 грн', 1_000_00],
    [1_990_00, 'Післяплата. Винагорода за переказ 10,00 грн', 2_000_00],
  ])('is added to %i from "%s"', (amountMinor, description, taxableMinor) => {
    expect(deriveRow({ amountMinor, description })).toMatchObject({ taxableMinor, needsReview: false });
  });

  it.each([
    ['НоваПей', 'Переказ коштів згідно реєстру № 1001'],
    ['АТ Тест Банк', 'Еквайринг, комісія 01.07.2026'],
    ['АТ Тест Банк', 'Еквайринг, комісія 9000000001'],
  ])('needs review when %s does not state it in "%s"', (counterparty, description) => {
    expect(deriveRow({ counterparty, description })).toMatchObject({
      taxableMinor: 1_000_00,
      amountIssue: 'feeNotStated',
      needsReview: true,
    });
  });

  it('is read from a finance company’s payout', () => {
    const row = { counterparty: 'ТОВ ФК Маркет', description: 'Виплата за замовлення 33129, комісія 35.00 грн' };

    expect(deriveRow(row).taxableMinor).toBe(1_035_00);
  });

  it.each([
    'Комісія 500 грн за два продажі',
    'Оплата за інтеграцію LiqPay, винагорода 500 за етап',
    'Оплата за налаштування еквайрингу, рахунок на суму 1500 грн',
    'Оплата рахунку на суму 1200 грн за мінусом авансу',
  ])('is not read from a client’s payment "%s"', (description) => {
    expect(deriveRow({ description })).toMatchObject({ taxableMinor: 1_000_00, needsReview: false });
  });
});

describe('VAT', () => {
  it.each([
    ['Оплата за товар, у т.ч. ПДВ 20% - 200,00 грн', 1_000_00],
    ['Оплата, в т.ч. ПДВ (20%) 200.00', 1_000_00],
    ['Оплата за товар, у т.ч. ПДВ 20%', 1_000_00],
    ['Оплата за ліки, ПДВ 7 %: 78,50 грн', 1_121_50],
    ['Оплата, в т.ч. НДС 200', 1_000_00],
    ['Оплата з ПДВ, у т.ч. податок на додану вартість 200.00 грн', 1_000_00],
    ['Часткова оплата рахунку, у т.ч. ПДВ 20% 900,00 грн', 1_000_00],
    ['Оплата за послуги без ПДВ, 15 годин', 1_200_00],
    ['Оплата, в т.ч. ПДВ 20', 1_000_00],
    ['Оплата, в т.ч. ПДВ 20 грн', 1_180_00],
    ['Оплата, в т.ч. ПДВ 166-67', 1_033_33],
    ['Оплата, в т.ч. ПДВ 166 грн 67 коп', 1_033_33],
  ])('is read from "%s"', (description, taxableMinor) => {
    expect(deriveRow({ amountMinor: 1_200_00, description }, { vatPayer: true })).toMatchObject({
      taxableMinor,
      needsReview: false,
    });
  });

  it('needs review when a VAT payer’s receipt does not state it', () => {
    expect(deriveRow({}, { vatPayer: true })).toMatchObject({
      taxableMinor: 1_000_00,
      amountIssue: 'vatNotStated',
      needsReview: true,
    });
  });

  it('stays in the income of someone who does not pay VAT', () => {
    expect(deriveRow({ description: 'Оплата, у т.ч. ПДВ 166,67' }).taxableMinor).toBe(1_000_00);
  });

  it.each([
    'Еквайринг, комісія 20 грн. Без ПДВ',
    'Переказ за операції, утримано винагороду 20.00 грн, в т.ч. ПДВ 3.33',
    'Оплата за товар з ПДВ, 15 шт',
  ])('is not stated for the sale by "%s"', (description) => {
    expect(deriveRow({ description }, { vatPayer: true })).toMatchObject({ vatMinor: 0, amountIssue: 'vatNotStated' });
  });

  it('is taken at the counterparty’s rate from the amount before the fee', () => {
    const row = { amountMinor: 1_180_00, description: 'Еквайринг, комісія 20 грн. Без ПДВ' };

    expect(deriveRow(row, { vatPayer: true, vatPercent: '20' })).toMatchObject({
      feeMinor: 20_00,
      vatMinor: 200_00,
      taxableMinor: 1_000_00,
    });
  });
});

describe('a foreign-currency row', () => {
  it('is converted with one rounding', () => {
    expect(deriveRow({ amountMinor: 1_240_50, currency: 'USD' }, { rate: '43.8069' }).taxableMinor).toBe(54_342_46);
  });

  it.each(['INV 5 /OCMT/USD100,00/ /CHGS/USD25,00/', 'Invoice 5 less bank fee 25.00'])(
    'includes the bank charges of "%s"',
    (description) => {
      const row = { amountMinor: 75_00, currency: 'USD', description };

      expect(deriveRow(row, { rate: '43.8069' }).taxableMinor).toBe(4_380_69);
    },
  );

  it('has no taxable amount while its rate is missing', () => {
    expect(deriveRow({ currency: 'USD' })).toMatchObject({ amountUahMinor: null, taxableMinor: null });
  });
});

it.each([
  [{ mcc: 5814, description: 'Оренда' }, 'food'],
  [{ description: 'Оплата за послуги оренди' }, 'rent'],
  [{ description: 'Оренда сервера' }, 'software'],
  [{ description: 'Комiсiя за виконання платежiв' }, 'bankFees'],
  [{ description: 'Заробітна плата за квітень' }, 'salary'],
  [{ counterparty: 'ПрАТ Київстар', description: 'Оплата за послуги' }, 'communication'],
  [{ description: 'Оплата за товар' }, 'goods'],
  [{ description: 'Рахунок 5' }, 'other'],
])('gives the expense %j the category %s', (overrides, expected) => {
  expect(deriveRow({ amountMinor: -100_00, ...overrides }).category).toBe(expected);
});
