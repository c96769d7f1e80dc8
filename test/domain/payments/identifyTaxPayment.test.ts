import { getTaxPaymentKind, identifyTaxPayment, isTaxRefund } from '@/domain/payments/identifyTaxPayment';

const SINGLE_TAX_IBAN = 'UA678999980314010699000013933';
const UNKNOWN_TREASURY_IBAN = 'UA118999980314999999999000001';
const BANK_IBAN = 'UA153003350000026009999000104';

const buildRow = (counterparty, description = '', counterpartyIban = undefined) => ({
  counterparty,
  description,
  counterpartyIban,
});

it.each([
  ['singleTax', 'Отримувач', 'військовий збір', SINGLE_TAX_IBAN],
  ['military', '', '', 'UA338999980313111029000020001'],
  ['esv', '', '', 'UA928999980000355609204021301'],
  ['singleTax', 'ГУК Львiв/Львівська тг/18050400', '', undefined],
  ['military', 'ГУК у Тестовiй обл./Тестова обл./11011700', 'єдиний податок', undefined],
  ['singleTax', 'Казначейство України', '*;101;9900000114;18050400; за 4 квартал', undefined],
  ['military', 'Казначейство України', 'ВЗ березень', UNKNOWN_TREASURY_IBAN],
  ['military', 'Казначейство України', 'Вiйськовий збiр платника єдиного податку', undefined],
  ['esv', 'ГУ ДПС у Тестовій області', '', undefined],
  ['esv', '', 'Сплата єдиного соціального внеску', undefined],
  ['payroll', 'ГУК у Тестовій обл./11011000', 'військовий збір', undefined],
  ['payroll', 'ГУ ДПС у Тестовій області', 'ЄСВ із заробітної плати за травень', undefined],
  ['other', 'ГУК у Тестовій обл./Тестова ТГ/18010300', '', undefined],
  ['other', 'ГУК', '121 штраф з єдиного податку', SINGLE_TAX_IBAN],
  ['singleTax', 'Тестове ГУК/Тестова ТГ/18050400', '', undefined],
  ['other', 'Тестове ГУК/Тестова ТГ/18010300', '', undefined],
  ['singleTax', 'Держказначейство', 'Єдиний податок ФОП 2 група', undefined],
  ['esv', 'Податкова', 'ЄСВ 1 квартал', undefined],
  ['unknown', 'Податкова', '', undefined],
  ['esv', 'ГУ ГНС в Тестовой области', '', undefined],
  ['unknown', 'Державна казначейська служба України', '', undefined],
  ['unknown', 'Казначейство України', '', undefined],
  ['unknown', 'Казначейство України', 'ЄП та ВЗ за травень', undefined],
  [undefined, 'ФОП Умовна', 'За товар, платник єдиного податку', BANK_IBAN],
  [undefined, 'Тестенко Сергій', 'ЄСВ', undefined],
  [undefined, 'Гук Олена Іванівна', 'За послуги', undefined],
  [undefined, 'Гук В. І.', 'За послуги', undefined],
  [undefined, 'Тестовий університет', 'Оренда аудиторії', UNKNOWN_TREASURY_IBAN],
  [undefined, 'ТОВ Казначейство Плюс', 'За послуги', BANK_IBAN],
])('identifies %s for "%s", "%s"', (expected, counterparty, description, iban) => {
  expect(identifyTaxPayment(buildRow(counterparty, description, iban))).toBe(expected);
});

it('prefers a saved account to the wording', () => {
  const savedAccounts = [{ kind: 'military', iban: UNKNOWN_TREASURY_IBAN }];

  expect(getTaxPaymentKind(buildRow('', 'ЄП', UNKNOWN_TREASURY_IBAN), { savedAccounts })).toBe('military');
});

it('uses the wording for an account that is saved for several taxes', () => {
  const savedAccounts = ['military', 'singleTax'].map((kind) => ({ kind, iban: UNKNOWN_TREASURY_IBAN }));

  expect(getTaxPaymentKind(buildRow('', 'ЄП', UNKNOWN_TREASURY_IBAN), { savedAccounts })).toBe('singleTax');
});

it('does not take an employer’s bare payment to the tax office for their own ЄСВ', () => {
  expect(getTaxPaymentKind(buildRow('ГУ ДПС у Тестовій області'), { savedAccounts: [], hasEmployees: true })).toBe(
    'unknown',
  );
});

it.each([
  [true, 'Тестовий банк', 'Повернення платежу: 101 військовий збір, рахунок закрито'],
  [false, 'ФОП Умовна', 'Повернення за товар, платник єдиного податку'],
])('isTaxRefund is %s for "%s"', (expected, counterparty, description) => {
  expect(isTaxRefund(buildRow(counterparty, description))).toBe(expected);
});

describe('a payment with no account or budget code', () => {
  const getKind = (description, hasEmployees) =>
    getTaxPaymentKind(buildRow('Казначейство України', description), { savedAccounts: [], hasEmployees });

  it.each([
    ['payroll', 'ЄСВ з авансу за жовтень 2026'],
    ['payroll', 'Військовий збір із авансу'],
    ['payroll', 'ЄСВ з з/плати за вересень'],
    ['payroll', 'ЄСВ із зар. плати'],
    ['payroll', 'ЄСВ з з.п. за вересень'],
    ['payroll', 'ВЗ утриманий за вересень'],
    ['payroll', 'ЄСВ з відпускних'],
    ['payroll', 'ВЗ з лікарняних'],
    ['payroll', 'Військовий збір 5% за вересень'],
    ['payroll', 'ЄСВ 8,41%'],
    ['payroll', 'ЄСВ роботодавця'],
    ['payroll', 'ЕСВ за сотрудников'],
    ['payroll', 'ЄСВ, доплата до мінімальної зарплати'],
    ['payroll', 'ВЗ 5% від мінімальної зарплати за жовтень'],
    ['payroll', 'ЄСВ 8,41% від мін. зарплати'],
    ['unknown', 'ЄСВ 22% від мінімальної зарплати за вересень'],
    ['esv', 'ЄСВ 22% від мінімальної заробітної плати за 3 квартал'],
    ['esv', 'ЄСВ за себе 22% від мінімальної зарплати за вересень'],
    ['esv', 'ЄСВ ФОП-роботодавця за себе'],
    ['esv', 'ЄСВ за 3 квартал з платіжної картки'],
    ['military', 'Військовий збір з платників єдиного податку за жовтень'],
    ['military', 'ВЗ з платника ЄП 2 групи'],
    ['military', 'Військовий збір 1% з авансу'],
    ['military', 'ВЗ 10% з авансу за жовтень'],
    ['military', 'Аванс ВЗ за жовтень'],
    ['esv', 'ЄСВ за себе, без найманих працівників'],
    ['military', 'Військовий збір 10% мін. зарплати за жовтень'],
    ['military', 'Авансовий внесок з військового збору'],
    ['military', 'Військовий збір ФОП 3 групи 5%'],
    ['singleTax', 'Єдиний податок 5%'],
    ['singleTax', 'Єдиний податок з авансу'],
  ])('is an employer’s %s with purpose "%s"', (expected, description) => {
    expect(getKind(description, true)).toBe(expected);
  });

  it.each([
    ['military', 'Військовий збір з авансу'],
    ['esv', 'ЄСВ 22% від мінімальної зарплати за вересень'],
  ])('is the own %s of a proprietor without employees with purpose "%s"', (expected, description) => {
    expect(getKind(description, false)).toBe(expected);
  });
});
