import { screen, within } from '@testing-library/react-native';
import { TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { listEmployees } from '@/services/payroll/employees';
import { createTestEnvironment } from '../support/environment';
import {
  createFilingEnvironment,
  Q2_DECLARATION_ID,
  Q3_DECLARATION_ID,
  Q3_EMPLOYER_RETURN_ID,
  Q4_DECLARATION_ID,
} from '../support/filings';
import { fillField, openScreen, pressControl, renderApp } from '../support/screens';

async function openDraft(environment, obligationId = Q3_DECLARATION_ID) {
  await renderApp(environment);
  await openScreen('Filing', { obligationId });
  await pressControl('Сформувати');
}

async function signDraft(password = TEST_KEY_PASSWORD) {
  await pressControl('Підписати й подати');
  await fillField('Пароль ключа', password);
  await pressControl('Підтвердити й надіслати');
}

const getSummary = () => within(screen.getByTestId('return-summary'));

describe('the declaration', () => {
  it('asks for missing details once', async () => {
    await openDraft(await createFilingEnvironment({ hasKey: false, hasDetails: false }));
    await fillField('Податкова', 'ГУ ДПС у м. Києві');
    await fillField('Податкова адреса', 'м. Київ, вул. Вигадана, 1');
    await fillField('Основний КВЕД', '62,01');
    await fillField('Назва виду діяльності', 'Програмування');
    await pressControl('Зберегти');
    await screen.findByText('Збережено');
    await pressControl('Назад');
    await openScreen('Filing', { obligationId: Q2_DECLARATION_ID });
    await pressControl('Сформувати');

    expect(screen.getByText('62.01 Програмування')).toBeOnTheScreen();
  });

  it('takes typed figures of the previous declaration', async () => {
    await openDraft(await createFilingEnvironment({ hasKey: false }));
    await pressControl(/Попередня декларація/);
    await fillField('Єдиний податок, рядок 12', '4 000,50');
    await fillField('Єдиний податок, рядок 13', '0');
    await fillField('Військовий збір, рядок 24', '0');
    await pressControl('Зберегти');
    await screen.findByText('Збережено');

    expect(getSummary().getByText('10 999,50 ₴')).toBeOnTheScreen();
  });

  it('requires rows 13 and 24 with typed figures', async () => {
    await openDraft(await createFilingEnvironment({ hasKey: false }));
    await pressControl(/Попередня декларація/);
    await pressControl('Зберегти');

    expect(await screen.findAllByText('Заповніть це поле')).toHaveLength(2);
  });

  it('lets the user leave out the ЄСВ annex', async () => {
    await openDraft(await createFilingEnvironment({ hasKey: false }), Q4_DECLARATION_ID);
    expect(getSummary().getByText('22 828,08 ₴')).toBeOnTheScreen();
    await pressControl('Додаток з ЄСВ', 'switch');

    expect(screen.queryByText('22 828,08 ₴')).toBeNull();
  });

  it('shows the first filing date instead of the sign button until the period ends', async () => {
    await openDraft(await createFilingEnvironment(), Q4_DECLARATION_ID);

    expect(screen.getByText('Подати можна з 1 січня 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Підписати й подати' })).toBeNull();
  });

  it('names a gap in statements in the preview, and warns again before signing', async () => {
    await openDraft(await createFilingEnvironment({ date: '2027-01-07' }), Q4_DECLARATION_ID);
    expect(screen.getByText(/Немає виписки за 01.10.2026 – 31.12.2026/)).toBeOnTheScreen();
    await pressControl('Підписати й подати');

    expect(screen.getByText(/Дохід із початку року може бути неточним/)).toBeOnTheScreen();
  });

  it('stays a draft after a wrong key password', async () => {
    await openDraft(await createFilingEnvironment());
    await signDraft('wrong');

    expect(await screen.findByRole('alert')).toHaveTextContent(/пароль/i);
    expect(screen.getByLabelText('Пароль ключа')).toHaveDisplayValue('wrong');
  });

  it('shows the receipt text of a rejection, and is accepted when sent again', async () => {
    const environment = await createFilingEnvironment();
    environment.cabinet.server.setFault('rejectFiling');
    await openDraft(environment);
    await signDraft();
    expect(await screen.findByText(/Пакет не прийнято/)).toBeOnTheScreen();
    environment.cabinet.server.setFault('none');
    await pressControl('Виправити й подати знову');
    await signDraft();

    expect(await screen.findByText('Реєстраційний номер')).toBeOnTheScreen();
  });

  it('is not called sent when the cabinet did not receive it', async () => {
    const environment = await createFilingEnvironment();
    environment.cabinet.server.setFault('dropBeforeStoring');
    await openDraft(environment);
    await signDraft();

    expect(await screen.findByText('Спроба надіслати')).toBeOnTheScreen();
    expect(screen.queryByText('Надіслано')).toBeNull();
  });

  it('is shared as XML without a key, and then marked as filed', async () => {
    const environment = await createFilingEnvironment({ hasKey: false });
    await openDraft(environment);
    await pressControl('Зберегти XML');
    await pressControl(/F0103309/);
    await pressControl('Закрити');
    await pressControl('Кабінет прийняв');

    expect(environment.phone.sharedFiles).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Позначено поданим' })).toBeOnTheScreen();
  });
});

describe('the employer return', () => {
  it('goes from draft to accepted', async () => {
    await openDraft(await createFilingEnvironment({ hasEmployees: true }), Q3_EMPLOYER_RETURN_ID);
    await signDraft();

    expect(await screen.findByText('Звіт прийнято')).toBeOnTheScreen();
    expect(getSummary().getByText('18 907,02 ₴')).toBeOnTheScreen();
  });

  it('reads as not required once the user confirms that nothing was accrued', async () => {
    await renderApp(await createTestEnvironment({ hasEmployees: true }));
    await openScreen('Filing', { obligationId: Q3_EMPLOYER_RETURN_ID });
    await pressControl(/Нарахувань не було/);
    await pressControl('Нічого з цього не було');
    await pressControl('Змінити позначку');

    expect(screen.getByTestId('settlement-summary')).toHaveTextContent(/Не потрібен/);
    expect(screen.getByRole('button', { name: 'Зняти позначку' })).toBeOnTheScreen();
  });

  it('asks a former employer for the codes that it needs', async () => {
    await renderApp(await createTestEnvironment({ hasEmployees: false }));
    await openScreen('FilingDetails', { kind: 'employerReturn' });

    expect(screen.getByLabelText(/КАТОТТГ/)).toBeOnTheScreen();
  });

  it('refers an earlier period to the cabinet', async () => {
    const environment = await createTestEnvironment({ hasEmployees: true });
    await renderApp(environment);
    await openScreen('Filing', { obligationId: 'employerReturn:2025-12-01:2025-12-31' });
    await pressControl('Відкрити кабінет');

    expect(environment.phone.openedUrls).toEqual(['https://cabinet.tax.gov.ua']);
    expect(screen.queryByRole('button', { name: 'Сформувати' })).toBeNull();
  });
});

describe('payroll', () => {
  it('adds an employee', async () => {
    const environment = await createTestEnvironment({ hasEmployees: true });
    await renderApp(environment);
    await openScreen('Payroll');
    await pressControl('Додати працівника');
    await fillField('Прізвище', 'Прикладна');
    await fillField('Ім’я', 'Олена');
    await fillField('Податковий номер (РНОКПП)', '99999 00020');
    await pressControl('Жіноча', 'radio');
    await fillField('Зарплата на місяць', '20 000,50');
    await fillField('Дата прийняття', '03032025');
    await pressControl('Зберегти');
    await screen.findByText('Збережено');

    expect(listEmployees(environment.dependencies, environment.profile.id)).toMatchObject([
      { taxId: '9999900020', sex: 'female', salaryMinor: 20_000_50, hireDate: '2025-03-03', dismissalDate: null },
    ]);
  });

  it('explains ЄСВ on the wages as they are typed', async () => {
    await renderApp(await createFilingEnvironment({ hasKey: false, hasEmployees: true }));
    await openScreen('PayrollMonth', { monthStart: '2026-10-01' });
    await fillField('Зразковий Іван Тестович', '5000');
    await pressControl(/^ЄСВ/);

    expect(screen.getByText('3 647,00 ₴ × 22%')).toBeOnTheScreen();
    expect(screen.getByText('20 листопада 2026')).toBeOnTheScreen();
  });
});
