import { classifyTransaction } from '@/domain/classification/classifyTransaction';
import { cases, profile as owner } from '../../fixtures/classification-cases.json';
import { buildRow } from '../../support/statements';

const DISTRIBUTION_IBAN = 'UA343052990000026039999000005';

const classifyRow = (overrides, context = {}) => classifyTransaction(buildRow(overrides), { owner, ...context });

it.each(cases)('classifies $id as $expected', ({ expected, ...row }) => {
  expect(classifyTransaction(row, { owner }).klass).toBe(expected);
});

it('counts an unrecognised credit as income without review', () => {
  expect(classifyRow({ description: 'Рах. 5' })).toEqual({
    klass: 'income',
    reason: 'defaultCredit',
    needsReview: false,
  });
});

it.each([
  ['ТОВ Приклад', 'Не поворотна фінансова допомога'],
  ['ГУК у м.Києві/Печерський р-н', '0611010;2240;поточне обслуговування мережі'],
])('counts as income what %s pays with "%s"', (counterparty, description) => {
  expect(classifyRow({ counterparty, description }).klass).toBe('income');
});

it('does not count a credit to the distribution account', () => {
  expect(classifyRow({ currency: 'USD', accountIban: DISTRIBUTION_IBAN }).klass).toBe('ownTransfer');
});

it('counts a foreign credit that gives its own account as the payer’s', () => {
  const [iban] = owner.ibans;
  const overrides = {
    currency: 'USD',
    counterparty: owner.name,
    counterpartyIban: iban,
    accountIban: iban,
    description: '',
  };

  expect(classifyRow(overrides).klass).toBe('income');
});

it('does not count a carried-over balance', () => {
  expect(classifyRow({ counterparty: '', description: '#ПЕРЕНЕСЕННЯ ЗАЛИШКУ' }).reason).toBe('carriedBalance');
});

it.each([
  ['ownInitials', 'ownTransfer', { counterparty: 'Тестенко С. І.', description: '' }],
  ['possibleNamesake', 'income', { counterparty: 'Тестенко', description: '' }],
  ['possibleNamesake', 'income', { counterparty: owner.name, counterpartyTaxId: '14360570' }],
  ['revenueUnderOwnName', 'income', { counterparty: owner.name, currency: 'USD', description: 'Invoice 7' }],
  ['foreignCreditUnderOwnName', 'income', { counterparty: owner.name, currency: 'USD', description: '' }],
  ['revenueUnderOwnName', 'income', { counterparty: owner.name, description: 'Виведення з Payoneer' }],
  ['revenueUnderOwnName', 'income', { counterparty: owner.name, currency: 'USD', description: 'SWIFT ACME INC' }],
  ['revenueUnderOwnName', 'income', { counterpartyTaxId: owner.taxId, description: 'Оплата від Іваненко за манікюр' }],
  ['loanWording', 'loan', { counterparty: 'Бондар Ігор', description: 'Позика, віддаси восени' }],
  [
    'ambiguousWording',
    'income',
    { counterparty: 'АТ Тест Банк', description: 'Кредитні кошти Іваненко І.І. за меблі' },
  ],
  ['ambiguousWording', 'income', { description: 'Нараховані відсотки агенту за травень' }],
  ['ambiguousWording', 'income', { description: 'Повернення коштів за надані послуги' }],
  ['ambiguousWording', 'income', { description: 'Погашення товарного кредиту за договором 5' }],
  ['ambiguousWording', 'income', { counterparty: 'Бондар Ігор', description: 'Переказ власних коштів' }],
  ['refundWording', 'refund', { description: 'Повернення коштів' }],
  ['nonTaxableWording', 'nonTaxable', { counterparty: '', description: 'Кешбек' }],
  ['cashDeposit', 'income', { counterparty: '', description: 'Поповнення готівкою' }],
])('asks for review of the weak evidence %s', (reason, klass, overrides) => {
  expect(classifyRow(overrides)).toEqual({ klass, reason, needsReview: true });
});

describe('a credit equal to an earlier debit to the same counterparty', () => {
  const debit = buildRow({ date: '2026-07-01', amountMinor: -1_000_00, description: 'Оплата за оренду, рах. 7' });
  const classifyCredit = (overrides) => classifyRow({ description: '', ...overrides }, { history: [debit] });

  it('is a refund that needs review when it has no wording', () => {
    expect(classifyCredit({})).toEqual({ klass: 'refund', reason: 'matchingDebit', needsReview: true });
  });

  it('needs no review when its wording agrees', () => {
    expect(classifyCredit({ description: 'Повернення коштів' })).toMatchObject({ klass: 'refund', needsReview: false });
  });

  it('is a refund when it repeats the purpose of the debit', () => {
    expect(classifyCredit({ description: debit.description }).klass).toBe('refund');
  });

  it('stays income, for review, when it names a sale', () => {
    expect(classifyCredit({ description: 'Оплата за дизайн' })).toMatchObject({ klass: 'income', needsReview: true });
  });

  it('stays income when it names unknown goods', () => {
    expect(classifyCredit({ description: 'Капкейки' })).toMatchObject({ klass: 'income', needsReview: true });
  });

  it.each([
    ['repeats a purpose without a document number', 'Оплата за послуги', 'Оплата за послуги'],
    ['follows a refund to that client', 'Повернення передоплати', ''],
  ])('stays income when it %s', (_case, debitDescription, description) => {
    const history = [{ ...debit, description: debitDescription }];

    expect(classifyRow({ description }, { history })).toMatchObject({ klass: 'income', needsReview: true });
  });

  it.each([
    ['precedes the debit', { date: '2026-06-30' }],
    ['comes 91 days later', { date: '2026-09-30' }],
    ['is in another currency', { currency: 'USD' }],
  ])('is income when it %s', (_case, overrides) => {
    expect(classifyCredit(overrides).reason).toBe('defaultCredit');
  });
});
