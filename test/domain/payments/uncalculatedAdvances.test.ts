import { listUncalculatedAdvances } from '@/domain/payments/uncalculatedAdvances';
import { buildTransfer } from './support';

/** Group 2 owed 1,729.40 and 864.70 a month in 2026. */
const buildPayments = (date, description, singleTaxMinor = 2_000_00, militaryMinor = 1_000_00) => [
  buildTransfer('singleTax', date, singleTaxMinor, description),
  buildTransfer('military', date, militaryMinor, description),
];

/** The statuses of January and February 2027. */
function listStatuses(payments, { markedIds = [], regime = {} } = {}) {
  const regDate = '2019-03-14';
  const taxRegimes = [{ startDate: regDate, group: 2, vatPayer: false, ...regime }];
  const advances = listUncalculatedAdvances({ regDate, taxRegimes, today: '2027-02-10', payments, markedIds });
  return advances.slice(0, 2).map(({ status }) => status);
}

it.each([
  ['a named month', buildPayments('2027-01-10', 'за лютий 2027'), ['due', 'paid']],
  ['a named quarter', buildPayments('2027-01-10', 'за I квартал 2027', 6_000_00, 3_000_00), ['paid', 'paid']],
  ['one month under the name of the year', buildPayments('2027-01-10', 'за 2027 рік'), ['paid', 'due']],
  ['the month of an unnamed payment', buildPayments('2027-01-10', ''), ['paid', 'due']],
  ['an unnamed payment after an unpaid month', buildPayments('2027-02-03', ''), ['due', 'due']],
  ['a late payment for last year', buildPayments('2027-01-10', 'за грудень 2026'), ['due', 'due']],
  ['a debt payment', buildPayments('2027-01-10', '140 податковий борг'), ['due', 'due']],
  ['only one of the two taxes', buildPayments('2027-01-10', '').slice(1), ['due', 'due']],
  ['a levy at the 2026 amount', buildPayments('2027-01-10', '', 2_000_00, 865_00), ['unconfirmed', 'due']],
])('reads %s', (_name, payments, expectedStatuses) => {
  expect(listStatuses(payments)).toEqual(expectedStatuses);
});

it('needs only the levy at a local rate of zero', () => {
  const levyPayments = buildPayments('2027-01-10', '').slice(1);

  expect(listStatuses(levyPayments, { regime: { localRatePercent: 0 } })).toEqual(['paid', 'due']);
});

it('counts an unnamed payment after a marked month', () => {
  expect(listStatuses(buildPayments('2027-02-03', ''), { markedIds: ['advances:2027-01-01'] })).toEqual([
    'marked',
    'paid',
  ]);
});
