import { useMemo } from 'react';
import { parseReturnForm, type ParsedForm } from '@/domain/filings/parseReturnForm';
import type { ReturnFile } from '@/domain/filings/types';

export function useParsedForms(files: ReturnFile[]): ParsedForm[] {
  return useMemo(() => files.map((file) => parseReturnForm(file.xml)), [files]);
}
