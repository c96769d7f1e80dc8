import { selectColumnMapping, upsertColumnMapping } from '@/db/columnMappings';
import type { DateRange } from '@/domain/dates';
import { openStatement } from '@/domain/statements/openStatement';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import type { PickedFile } from '../device';
import { assertProfileWritable } from '../profiles/writeProfileData';
import { importStatement, type ImportSummary } from './importStatement';
import type { ImportPreview, StatementFile } from './previewImport';
import { reportProgress, runTask, type ProgressOptions } from './reportProgress';

export async function openStatementFile(
  dependencies: CoreDependencies,
  profileId: string,
  { name, content, close }: PickedFile,
  options: ProgressOptions = {},
): Promise<StatementFile> {
  try {
    // An XLS workbook is read in one step, so the progress screen must be drawn first.
    await reportProgress(dependencies, options, 0);
    const statement = await runTask(dependencies, options, openStatement(content));
    const rememberedMapping = selectColumnMapping(dependencies.database, profileId, statement.headers);
    return { profileId, name, statement, rememberedMapping, close };
  } catch (error) {
    close();
    throw error;
  }
}

/** Imports the previewed rows, and remembers a mapping that the user changed or had to confirm. */
export function importStatementFile(
  dependencies: AppDependencies,
  { profileId, name, statement, rememberedMapping }: StatementFile,
  { rows, columnMapping, accountChoice, titleAccount }: ImportPreview,
  options: ProgressOptions & { coverage: DateRange },
): Promise<ImportSummary> {
  assertProfileWritable(dependencies, profileId);
  const isChanged = JSON.stringify(columnMapping) !== JSON.stringify({ columns: statement.detectedColumns });
  if (isChanged || rememberedMapping || statement.isDetectedByContents) {
    upsertColumnMapping(dependencies.database, profileId, statement.headers, columnMapping);
  }
  return importStatement(dependencies, {
    profileId,
    fileName: name,
    rows,
    accountChoice,
    emptyAccount: titleAccount,
    ...options,
  });
}
