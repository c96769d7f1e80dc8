import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '@/services/device';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  async renderPdf(html, pageSize) {
    const { uri } = await printToFileAsync({ html, ...pageSize });
    const file = new File(uri);
    return file.bytes().finally(() => file.delete());
  },

  printHtml: (html) =>
    printAsync({ html }).catch((error: { code?: string }) => {
      if (error.code !== CANCELLATION_CODE) throw error;
    }),
};
