import { create as createQrSymbol } from 'qrcode';
import { TEST_RECIPIENTS } from '@/dev/payments/taxPaymentRows';
import { buildAppLink, buildQrLink, getQrLayout } from '@/domain/payments/nbuQr';

const ORDER = { ...TEST_RECIPIENTS.esv, amountMinor: 5_707_02, purpose: '101 єдиний внесок за III квартал 2026 року' };

const decodeLink = (link) => new TextDecoder('windows-1251').decode(Buffer.from(link.split('/').at(-1), 'base64url'));

it.each([
  [
    '003',
    'BCD\n003\n2\nUCT\n\nГУ ДПС у Тестовій області\nUA638999980000999999999000003\nUAH5707.02\n99000519\nTAXS/TAXS\n\n101 єдиний внесок за III квартал 2026 року\n\n\n\n\n',
  ],
  [
    '002',
    'BCD\n002\n2\nUCT\n\nГУ ДПС у Тестовій області\nUA638999980000999999999000003\nUAH5707.02\n99000519\n\n\n101 єдиний внесок за III квартал 2026 року\n',
  ],
])('encodes format %s', (format, expected) => {
  expect(decodeLink(buildQrLink(ORDER, format))).toBe(expected);
});

it.each([
  [10_000_00, 'UAH10000'],
  [864_70, 'UAH864.70'],
])('writes %i as %s', (amountMinor, expected) => {
  expect(decodeLink(buildQrLink({ ...ORDER, amountMinor }, '003')).split('\n')[7]).toBe(expected);
});

it('keeps a name with line breaks and unsupported characters in its own field', () => {
  const fields = decodeLink(buildQrLink({ ...ORDER, recipientName: 'Камʼянська\nтг\u00a0₴ 🙂' }, '003')).split('\n');

  expect(fields.slice(5, 7)).toEqual(['Кам’янська тг грн', ORDER.iban]);
});

it.each([
  ['monobank', 'https://mbnk.app/qr/'],
  ['privat24', 'https://www.privat24.ua/rd/send_qr/nbu/'],
])('gives %s the payload of the QR code', (app, prefix) => {
  expect(buildAppLink(ORDER, app)).toBe(buildQrLink(ORDER, '003').replace('https://qr.bank.gov.ua/', prefix));
});

it.each([
  [1, '002', 'Q', 11, 19],
  [140, '003', 'M', 15, 23],
])(
  'keeps a name of %i characters in format %s within versions 10 to 17',
  (length, format, errorCorrectionLevel, version, signDiameter) => {
    const link = buildQrLink({ ...ORDER, recipientName: 'Г'.repeat(length) }, format);

    expect(getQrLayout(link)).toEqual({ errorCorrectionLevel, signDiameter });
    expect(createQrSymbol(link, { errorCorrectionLevel }).version).toBe(version);
  },
);
