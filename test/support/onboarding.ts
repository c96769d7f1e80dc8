import { fillField, pressControl } from './screens';

export async function passIntroSteps() {
  await pressControl('Я розумію, що це не державний сервіс', 'checkbox');
  await pressControl('Далі');
  await pressControl('Далі');
}

export async function fillProfileWizard({ name = 'Тестенко Сергій Іванович', taxId = '9900000114', group = 3 } = {}) {
  await fillField('Прізвище, ім’я, по батькові', name);
  await fillField('Податковий номер (РНОКПП)', taxId);
  await pressControl('Далі');
  await fillField('Дата реєстрації ФОП', '14032019');
  await pressControl('Далі');
  await pressControl(`${group} група`, 'radio');
  await pressControl('Показати мої податки');
}
