import { printAsync } from 'expo-print';
import { printer } from '@/platform/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('./nativeModules').fileSystem);

it('does not report a closed print dialog as a failure', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.printHtml('<p></p>')).resolves.toBeUndefined();
});

it('reports a failed print job', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(printer.printHtml('<p></p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
