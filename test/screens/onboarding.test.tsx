import { screen } from '@testing-library/react-native';
import { createNodeEnvironment } from '@/dev/node/environment';
import { getActiveProfile } from '@/services/profiles/profiles';
import { getSettings } from '@/services/settings';
import { fillProfileWizard, passIntroSteps } from '../support/onboarding';
import { fillField, pressControl, renderApp } from '../support/screens';

const TAX_ID_LABEL = 'Податковий номер (РНОКПП)';
const CHECKSUM_MESSAGE = 'Такого номера не існує. Перевірте цифри';

let environment;

beforeEach(async () => {
  environment = await createNodeEnvironment();
  await renderApp(environment);
});

it('does not continue until the independence notice is acknowledged', () => {
  expect(screen.getByRole('button', { name: 'Далі' })).toBeDisabled();
});

it('links to the tax cabinet and the tax service', async () => {
  await pressControl(/Електронний кабінет/);
  await pressControl(/Сайт податкової служби/);

  expect(environment.phone.openedUrls).toEqual(['https://cabinet.tax.gov.ua', 'https://tax.gov.ua']);
});

it('switches to English on the first step', async () => {
  await pressControl('English');

  expect(screen.getByText('This is an independent app')).toBeOnTheScreen();
});

it('leaves usage statistics on by default', async () => {
  await passIntroSteps();

  expect(getSettings(environment.dependencies).analyticsOn).toBe(true);
});

it('rejects a tax ID with a wrong check digit', async () => {
  await passIntroSteps();
  await fillField(TAX_ID_LABEL, '1234567890');
  await pressControl('Далі');

  expect(await screen.findByText(CHECKSUM_MESSAGE)).toBeOnTheScreen();
});

it('clears the error once the tax ID is corrected', async () => {
  await passIntroSteps();
  await fillField(TAX_ID_LABEL, '1234567890');
  await pressControl('Далі');
  await fillField(TAX_ID_LABEL, '1234567899');

  expect(screen.queryByText(CHECKSUM_MESSAGE)).toBeNull();
});

it('keeps typed text after going back a step', async () => {
  await passIntroSteps();
  await fillField(TAX_ID_LABEL, '99000');
  await pressControl('Назад');
  await pressControl('Далі');

  expect(screen.getByLabelText(TAX_ID_LABEL)).toHaveDisplayValue('99000');
});

it('stores a pasted name and tax ID in their normal form', async () => {
  await passIntroSteps();
  await fillProfileWizard({ name: ' ФОП  Тестенко Сергій Іванович', taxId: '99000 00114', group: 2 });

  expect(getActiveProfile(environment.dependencies)).toMatchObject({
    name: 'Тестенко Сергій Іванович',
    taxId: '9900000114',
    taxRegimes: [{ startDate: '2019-03-14', group: 2, vatPayer: false }],
  });
});
