import { screen } from '@testing-library/react-native';
import { readFixture } from './environment';
import { pressControl } from './screens';

/** On the import screen, picks a fixture by its name or a CSV file given as lines, and waits for the preview. */
export async function pickStatement({ phone }, file) {
  phone.fileToPick = Array.isArray(file)
    ? { name: 'statement.csv', bytes: Buffer.from(file.join('\n')) }
    : { name: file, bytes: readFixture(`statements/${file}`) };
  await pressControl('Обрати файл');
  await screen.findByText('Стовпці');
}

/** Imports the previewed file and waits for the summary. */
export async function submitImport() {
  await pressControl('Імпортувати');
  await screen.findByText('Нових операцій');
}
