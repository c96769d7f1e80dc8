import iconv from 'iconv-lite';
import { parseReceipt } from '@/domain/cabinet/receipts';
import { readFixture } from '../../support/environment';

it('reads receipt 1 in UTF-8 as pending', () => {
  expect(parseReceipt(readFixture('receipts/receipt-1.xml'))).toEqual({
    fileName: '26509999900013F0103309100000000120320262650.XML',
    isForm: true,
    receipt: {
      number: 1,
      outcome: 'pending',
      text: 'ДОКУМЕНТ ЗБЕРЕЖЕНО НА ЦЕНТРАЛЬНОМУ РІВНІ',
      issuedAt: new Date('2026-04-15T07:00:05Z'),
    },
  });
});

it('reads the registration number from receipt 2 in windows-1251', () => {
  expect(parseReceipt(readFixture('receipts/receipt-2-accepted.xml')).receipt).toEqual({
    number: 2,
    outcome: 'accepted',
    text: 'Прийнято пакет.',
    registrationNumber: '9000000001',
    issuedAt: new Date('2026-04-15T07:01:30Z'),
  });
});

it('reads a refusal with its reasons', () => {
  expect(parseReceipt(readFixture('receipts/receipt-2-rejected.xml')).receipt).toMatchObject({
    outcome: 'rejected',
    text: 'Пакет не прийнято.\nЗвiтний документ за цей перiод уже подано.',
  });
});

it('shows a receipt that is not XML as text', () => {
  expect(parseReceipt(iconv.encode('ДОКУМЕНТ НЕ ПРИЙНЯТО\r\n', 'windows-1251')).receipt).toEqual({
    number: 1,
    outcome: 'rejected',
    text: 'ДОКУМЕНТ НЕ ПРИЙНЯТО',
  });
});
