import { upsertExternalTotals } from '@/db/externalTotals';
import type { FiledDocument } from '@/domain/cabinet/types';
import { sortBy } from '@/domain/collections';
import { getMonth, getYear } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { readQuotedTotals, readTaxTotals } from '@/domain/filings/declaredTotals';
import { getMainFormCode } from '@/domain/filings/formCodes';
import { parseReturnForm, type ParsedForm } from '@/domain/filings/parseReturnForm';
import type { Filing, FilingKey } from '@/domain/filings/types';
import { getQuarterRange } from '@/domain/periods';
import { foldText } from '@/domain/text';
import type { AppDependencies } from '../dependencies';
import { writeData } from '../profiles/writeProfileData';
import { loadSigner } from '../signature/signatureKey';
import type { Signer } from '../signature/signer';
import { getDeclarationInputs } from './declarationInputs';
import { recordOutcome } from './outcomes';
import { getDraftFiling, getFiling } from './returns';

interface CabinetCopy extends FiledDocument {
  xml: string;
  form: ParsedForm;
}

function isRegistered({ registrationNumber, statusText }: FiledDocument): boolean {
  return Boolean(registrationNumber) && !foldText(statusText).includes('не прийнято');
}

/** For overriding a receipt. The register's other status texts are undocumented, and may mean a refusal too. */
export function isExplicitlyAccepted(document: FiledDocument): boolean {
  return isRegistered(document) && foldText(document.statusText).includes('прийнято');
}

/** The latest registered return of this type and period, whichever program filed it. */
async function fetchCabinetCopy(
  { cabinetClient }: AppDependencies,
  signer: Signer,
  { type, period }: Pick<Filing, 'type' | 'period'>,
  isAccepted = isRegistered,
): Promise<CabinetCopy | undefined> {
  const { endDate } = period;
  const documents = await cabinetClient.fetchFiledDocuments(signer, {
    year: getYear(endDate),
    month: getMonth(endDate),
  });
  const candidates = documents.filter(
    (document) => document.formCode === getMainFormCode(type, period) && isAccepted(document),
  );

  for (const document of sortBy(candidates, ({ receivedAt }) => -(receivedAt?.getTime() ?? 0))) {
    const xml = await cabinetClient.fetchFiledXml(signer, document);
    const form = parseReturnForm(xml);
    if (form.code !== document.formCode) {
      const message = `fetchCabinetCopy: expected formCode=${document.formCode}, got ${form.code}`;
      throw new AppError('reports.errors.unreadableReturn', message);
    }
    // A corrective (HZU) or informational (HD) document shares the form, but is not the period's return.
    if (!form.fields.HZU && !form.fields.HD) return { ...document, xml, form };
  }
  return undefined;
}

/** Marks `filing` as accepted if the cabinet's register has a return for its period. Resolves to whether it has. */
export async function adoptCabinetCopy(
  dependencies: AppDependencies,
  signer: Signer,
  filing: Filing,
  isAccepted = isRegistered,
): Promise<boolean> {
  const copy = await fetchCabinetCopy(dependencies, signer, filing, isAccepted);
  if (!copy) return false;

  const mainFile = filing.files.at(0);
  const isOwnCopy = mainFile && JSON.stringify(parseReturnForm(mainFile.xml)) === JSON.stringify(copy.form);
  recordOutcome(dependencies, filing, {
    status: 'accepted',
    files: isOwnCopy ? filing.files : [{ fileName: `${copy.formCode}.xml`, xml: copy.xml }],
    isExternal: !isOwnCopy,
    submittedAt: copy.receivedAt ?? filing.submittedAt,
    registrationNumber: copy.registrationNumber,
  });
  return true;
}

async function refreshPreviousTotals(dependencies: AppDependencies, signer: Signer, filing: Filing): Promise<void> {
  const { previousQuarter } = getDeclarationInputs(dependencies, filing).figures;
  if (!previousQuarter) return;
  const copy = await fetchCabinetCopy(dependencies, signer, {
    type: 'declaration',
    period: getQuarterRange(previousQuarter),
  });
  if (!copy || getFiling(dependencies, filing)?.status !== 'draft') return;
  // Typed figures may include a correction that the cabinet's copy of the original lacks.
  if (getDeclarationInputs(dependencies, filing).previousOrigin === 'manual') return;

  const { fields } = copy.form;
  const totals = { ...previousQuarter, ...readTaxTotals(fields), quotedTotals: readQuotedTotals(fields) };
  writeData(dependencies, (database) =>
    upsertExternalTotals(database, { ...totals, profileId: filing.profileId, origin: 'cabinet' }),
  );
}

/** Asks the cabinet whether the draft's period is already filed, and what the previous declaration stated. */
export async function reconcileDraft(dependencies: AppDependencies, key: FilingKey): Promise<void> {
  const filing = getDraftFiling(dependencies, key);
  const signer = await loadSigner(dependencies, key.profileId);
  const isFiled = await adoptCabinetCopy(dependencies, signer, filing);
  if (!isFiled && filing.type === 'declaration') await refreshPreviousTotals(dependencies, signer, filing);
}
