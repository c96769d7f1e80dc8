import { selectFilingDetails, upsertFilingDetails } from '@/db/filingDetails';
import { selectProfile, updateProfile } from '@/db/profiles';
import { createFilingDetailsSchema, type FilingDetails } from '@/domain/filings/detailsForm';
import type { Filer } from '@/domain/filings/types';
import type { ReturnKind } from '@/domain/tax/kinds';
import { getPayerCard } from '../cabinet/snapshot';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { writeProfileData } from '../profiles/writeProfileData';

/** Undefined until the user has saved all that a return of `kind` needs, and again after a change of tax office. */
export function getFiler({ database }: CoreDependencies, profileId: string, kind: ReturnKind): Filer | undefined {
  const { name, taxId, taxOfficeCode } = selectProfile(database, profileId);
  const { data: details } = createFilingDetailsSchema(kind).safeParse(selectFilingDetails(database, profileId));
  return details?.taxOfficeCode === taxOfficeCode ? { ...details, name, taxId } : undefined;
}

/** The details form's initial values: what the user saved, or else what the cabinet holds. */
export function getInitialDetails(
  dependencies: AppDependencies,
  profileId: string,
): { details: FilingDetails; isFromCabinet: boolean } {
  const { taxOfficeCode } = selectProfile(dependencies.database, profileId);
  const saved = selectFilingDetails(dependencies.database, profileId);
  if (saved) {
    const taxOfficeName = saved.taxOfficeCode === taxOfficeCode ? saved.taxOfficeName : '';
    return { details: { ...saved, taxOfficeCode, taxOfficeName }, isFromCabinet: false };
  }

  const card = getPayerCard(dependencies, profileId);
  const details = {
    taxOfficeCode: card?.taxOfficeCode ?? taxOfficeCode,
    taxOfficeName: card?.taxOfficeName ?? '',
    taxAddress: card?.address ?? '',
    postalCode: card?.address?.match(/\b\d{5}\b/)?.[0] ?? '',
    katottgCode: '',
    activities: card?.activities.length ? card.activities : [{ code: '', name: '' }],
    email: '',
    phone: '',
  };
  return { details, isFromCabinet: card !== undefined };
}

export function saveFilingDetails(dependencies: AppDependencies, profileId: string, details: FilingDetails): void {
  writeProfileData(dependencies, profileId, (database) => {
    upsertFilingDetails(database, profileId, details);
    updateProfile(database, profileId, { taxOfficeCode: details.taxOfficeCode });
  });
}
