import { isValidCompanyCode, isValidTaxId, isValidUkrainianIban } from '@/domain/identifiers';

it.each([
  ['1234567899', true],
  ['3000000008', true],
  ['1000000000', true],
  ['1234567890', false],
  ['0000000000', false],
  ['123456789', false],
])('checks the tax ID %s as %s', (taxId, expected) => {
  expect(isValidTaxId(taxId)).toBe(expected);
});

it.each([
  ['37993783', true],
  ['14360570', true],
  ['43968090', true],
  ['14360571', false],
])('checks the company code %s as %s', (code, expected) => {
  expect(isValidCompanyCode(code)).toBe(expected);
});

it.each([
  ['UA373052990000026009999000001', true],
  ['UA373052990000026009999000002', false],
  ['DE89370400440532013000', false],
])('checks the IBAN %s as %s', (iban, expected) => {
  expect(isValidUkrainianIban(iban)).toBe(expected);
});
