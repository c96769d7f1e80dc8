import { FREELANCER_FILING_DETAILS } from '@/dev/reports/demoData';
import { createFilingDetailsSchema } from '@/domain/filings/detailsForm';

const parseDetails = (kind, overrides) =>
  createFilingDetailsSchema(kind).safeParse({ ...FREELANCER_FILING_DETAILS, ...overrides });

it.each(['62.01', '62,01', ' 6201 '])('reads the activity code %j', (code) => {
  expect(parseDetails('declaration', { activities: [{ code, name: 'Назва' }] }).data.activities[0].code).toBe('62.01');
});

it('requires the location codes for the employer return only', () => {
  const overrides = { postalCode: '', katottgCode: '' };

  expect(parseDetails('declaration', overrides).success).toBe(true);
  expect(parseDetails('employerReturn', overrides).success).toBe(false);
});

it.each([
  [{ taxAddress: 'Київ 🏠' }, 'reports.errors.unsupportedCharacter'],
  [{ taxAddress: '\u200b' }, 'common.errors.required'],
  [{ taxAddress: 'а'.repeat(301) }, 'reports.errors.longText'],
  [{ taxOfficeCode: '' }, 'common.errors.required'],
  [{ katottgCode: 'UA123' }, 'reports.errors.katottgCode'],
  [{ email: 'owner' }, 'reports.errors.email'],
  [{ phone: 'немає' }, 'reports.errors.phone'],
])('refuses invalid details, case %#', (overrides, expectedCode) => {
  expect(parseDetails('declaration', overrides).error.issues[0].message).toBe(expectedCode);
});
