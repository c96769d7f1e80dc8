import { classifyTransaction } from '@/domain/classification/classifyTransaction';
import { profile as owner } from '../../fixtures/classification-cases.json';

const BANK = 'АТ Тест Банк';
const COMPANY = 'ТОВ Приклад';
const PERSON = 'Дорош Василь';
const TAX_OFFICE = 'ГУ ДПС у Тестовій області';
const CLIENT_IBAN = 'UA663220010000026209999001103';

const classifyCredit = (counterparty, description, overrides = {}) =>
  classifyTransaction({ amountMinor: 100_00, currency: 'UAH', counterparty, description, ...overrides }, { owner });

const classifyDebit = (counterparty, description, overrides = {}) =>
  classifyCredit(counterparty, description, { amountMinor: -100_00, ...overrides });

it.each([
  ['a topic after an action noun', 'income', BANK, 'Виготовлення вивіски "Обмін валют"'],
  ['a topic after a preposition', 'income', BANK, 'Стаття про обмін валют'],
  ['a loan that is not the first subject', 'income', BANK, 'Друк бланків кредитних договорів'],
  ['a loan contract and an invoice number', 'income', COMPANY, 'Договір позики, рах. 5'],
  ['a purchase on credit', 'income', BANK, 'Оплата за кредитним договором 5'],
  ['a repaid trade debt', 'income', COMPANY, 'Повернення суми боргу за товар'],
  ['exchange words without a deal', 'income', PERSON, 'Продаж євро палет'],
  ['a purchase by the tax service', 'income', TAX_OFFICE, 'Заправка картриджів'],
  ['an English keyword as a modifier', 'income', 'ZETA INC', 'CHARGEBACK DASHBOARD'],
  ['an inflected owner name', 'ownTransfer', '', 'Від Тестенка Сергія Івановича'],
  ['a note after the owner name', 'ownTransfer', 'Тестенко Сергій (monobank)', ''],
  ['a title before the owner name', 'ownTransfer', 'Фізична особа Тестенко Сергій', ''],
  ['a payment word before an exchange', 'exchange', BANK, 'Оплата за продану валюту'],
  ['a sale that the bank calls a purchase', 'exchange', BANK, 'Купівля іноземної валюти 500 USD'],
  ['a bank’s purchase of goods', 'income', BANK, 'Придбання детектора валют'],
  ['a fee after an exchange', 'exchange', BANK, 'USD 100 продано, комісія 12 грн'],
  ['a sale worded from the bank’s side', 'exchange', BANK, 'Купівля банком валюти у клієнта'],
  ['a bank named by its brand', 'exchange', 'Райффайзен', 'Sold 100 USD'],
  ['the merchant before the subject', 'refund', 'Rozetka', 'Rozetka повернення'],
  ['the merchant after the subject', 'refund', 'Adobe', 'Refund Adobe Creative Cloud'],
  ['reversed word order', 'refund', BANK, 'Платіж повернуто: рахунок закрито'],
  ['a payment word before a loan', 'loan', COMPANY, 'Оплата по договору поворотної фін. допомоги'],
  ['an unlisted adjective', 'loan', COMPANY, 'Процентна позика'],
  ['a truncated word', 'loan', COMPANY, 'ПОВОРОТНА ФІНАНСОВА ДОПОМО'],
  ['the goal of a loan', 'loan', PERSON, 'Позика на розробку сайту'],
])('classifies a credit with %s as %s', (_case, expected, counterparty, description) => {
  expect(classifyCredit(counterparty, description).klass).toBe(expected);
});

it.each([
  ['words wholly in Latin homoglyphs', 'ownTransfer', '', 'HA BЛACHY KAPTKY'],
  ['a service for a loan', 'expense', BANK, 'Страхування за кредитним договором 18'],
  ['a currency sale paid in hryvnias', 'expense', BANK, 'Винагорода за операцію з продажу валюти'],
  ['a Treasury department', 'taxPayment', 'Головне управління Казначейства', ''],
  ['an abbreviated tax office', 'taxPayment', 'Гол. упр. ДПС у м. Києві', ''],
  ['payment words before a tax', 'taxPayment', '', 'Сплата податків: військовий збір'],
  ['a community and a tax', 'taxPayment', 'Тестова міська ТГ', 'Єдиний податок'],
  ['a community and no tax', 'expense', 'Тестова міська ТГ', 'Оренда зали'],
])('classifies a debit with %s as %s', (_case, expected, counterparty, description) => {
  expect(classifyDebit(counterparty, description).klass).toBe(expected);
});

it.each([
  ['loan', BANK, 'Погашення за дог. 18', { counterpartyIban: 'UA003003350000020639999001100' }],
  ['taxPayment', 'Отримувач', 'за 4 квартал', { counterpartyIban: 'UA118999980314999999999000001' }],
  ['ownTransfer', '', 'На погашення кредиту', { counterpartyIban: CLIENT_IBAN, counterpartyTaxId: owner.taxId }],
])('classifies a debit as %s by its account', (expected, counterparty, description, overrides) => {
  expect(classifyDebit(counterparty, description, overrides).klass).toBe(expected);
});

it.each([
  ['Відміна. Bolt', 'Bolt', 'refund', false, {}],
  ['Відміна.', BANK, 'refund', true, {}],
  ['Відміна.', PERSON, 'income', true, {}],
  ['Відміна.', COMPANY, 'income', true, { counterpartyIban: CLIENT_IBAN }],
  ['Відміна. Оплата за сеанс', PERSON, 'income', true, {}],
  ['Переказ', 'Сергій Т.', 'income', true, {}],
])('classifies "%s" from %s as %s with needsReview %s', (description, counterparty, klass, needsReview, overrides) => {
  expect(classifyCredit(counterparty, description, overrides)).toMatchObject({ klass, needsReview });
});
