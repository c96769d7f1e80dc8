import { TEST_RECIPIENTS } from '@/dev/payments/taxPaymentRows';
import { parseRecipientDetails } from '@/domain/payments/parseRecipientDetails';
import { chooseRecipient, createRecipientSchema } from '@/domain/payments/recipientAccounts';

const FORMER_LEVY_IBAN = 'UA048999980313060198000002001';

const buildAccount = (origin, date, overrides = {}) => ({
  ...TEST_RECIPIENTS.military,
  kind: 'military',
  origin,
  date,
  ...overrides,
});

describe('createRecipientSchema', () => {
  it.each([
    [{ iban: 'UA818999980314999999999000003' }, 'payments.errors.invalidIban'],
    [{ iban: 'UA153003350000026009999000104' }, 'payments.errors.notTreasury'],
    [{ iban: 'UA678999980314010699000013933' }, 'payments.errors.otherTaxAccount'],
    [{ iban: FORMER_LEVY_IBAN }, 'payments.errors.closedAccount'],
    [{ recipientCode: '99000503' }, 'payments.errors.invalidRecipientCode'],
    [{ recipientName: 'ГУК у Тестовій обл./11011000' }, 'payments.errors.otherTaxName'],
    [{ recipientName: 'Г'.repeat(141) }, 'payments.errors.nameTooLong'],
    [{ recipientName: ' \n' }, 'common.errors.required'],
  ])('refuses %j', (overrides, expected) => {
    const { error } = createRecipientSchema('military', '2026-10-12').safeParse({
      ...TEST_RECIPIENTS.military,
      ...overrides,
    });

    expect(error.issues[0].message).toBe(expected);
  });

  it('accepts a spaced lower-case IBAN of unknown pattern', () => {
    const details = { ...TEST_RECIPIENTS.military, iban: 'ua81 899998 0314999999999000002' };

    expect(createRecipientSchema('military', '2026-10-12').parse(details)).toEqual(TEST_RECIPIENTS.military);
  });
});

describe('chooseRecipient', () => {
  it.each([
    ['2026-05-15', '2026-06-30', 'ready'],
    ['2026-05-15', '2026-07-01', 'expired'],
    ['2026-07-01', '2026-12-31', 'ready'],
    ['2026-12-31', '2027-01-01', 'expired'],
    ['2027-01-01', '2027-02-10', 'ready'],
  ])('a levy account of %s is, on %s, %s', (date, today, expected) => {
    expect(chooseRecipient(undefined, buildAccount('statement', date), today).status).toBe(expected);
  });

  it('does not offer a former levy account that was paid to after the change', () => {
    expect(
      chooseRecipient(undefined, buildAccount('statement', '2026-07-10', { iban: FORMER_LEVY_IBAN }), '2026-08-01')
        .status,
    ).toBe('closed');
  });

  it('does not offer an account without the recipient code', () => {
    expect(
      chooseRecipient(undefined, buildAccount('statement', '2026-07-10', { recipientCode: '' }), '2026-08-01').status,
    ).toBe('incomplete');
  });

  it.each([
    ['cabinet', '2026-07-05', 'cabinet'],
    ['manual', '2026-07-05', 'statement'],
    ['manual', '2026-09-05', 'manual'],
    ['cabinet', '2026-06-05', 'statement'],
  ])('between a %s account of %s and an August payment, chooses %s', (origin, date, expected) => {
    const learned = buildAccount('statement', '2026-08-10', { iban: TEST_RECIPIENTS.singleTax.iban });

    expect(chooseRecipient(buildAccount(origin, date), learned, '2026-10-12').origin).toBe(expected);
  });
});

describe('parseRecipientDetails', () => {
  const { iban, recipientName, recipientCode } = TEST_RECIPIENTS.singleTax;

  it.each([
    `Отримувач: ${recipientName}\r\nКод отримувача (ЄДРПОУ): ${recipientCode}\r\nБанк отримувача: Казначейство України (ЕАП)\r\nНомер рахунку (IBAN): ${iban}\r\nКод класифікації доходів: 18050400`,
    `Тестова ТГ\t${recipientName}\t${recipientCode}\tКазначейство України\t${iban}\t18050400`,
    `18050400 ${recipientName}, код ${recipientCode}, UA11\u00a08999 9803 1499 9999 9990 0000 1`,
    `${iban} ${recipientCode} ${recipientName}`,
  ])('picks the details out of %j', (text) => {
    expect(parseRecipientDetails(text)).toEqual(TEST_RECIPIENTS.singleTax);
  });

  it('keeps the region that precedes «ГУК» in a name', () => {
    expect(parseRecipientDetails(`${iban} Тестове ГУК/Тестова ТГ/18050400`).recipientName).toBe(
      'Тестове ГУК/Тестова ТГ/18050400',
    );
  });

  it.each([
    ['Реквізити', 'payments.errors.noIbanInText'],
    [`${iban}\n${TEST_RECIPIENTS.esv.iban}`, 'payments.errors.severalIbansInText'],
  ])('refuses %j', (text, code) => {
    expect(() => parseRecipientDetails(text)).toThrow(expect.objectContaining({ code }));
  });
});
