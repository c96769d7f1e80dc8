import { encodeXml } from '@/domain/xml';
import { loadSigner } from '@/services/signature/signatureKey';
import { createTestEnvironment } from './environment';

/** A test environment whose profile has a key, with that key's signer. */
export async function createKeyEnvironment(keyOptions = {}, profileOptions = {}) {
  const environment = await createTestEnvironment(profileOptions);
  const { dependencies, profile, cabinet } = environment;
  await cabinet.installTestKey(profile.id, keyOptions);
  return { ...environment, client: dependencies.cabinetClient, signer: await loadSigner(dependencies, profile.id) };
}

/** A first-quarter declaration with only what the cabinet's intake checks. */
export function buildReportFile({ taxId = '9900000114', subtype = '033', linkedFileName = undefined } = {}) {
  const DECLARHEAD = {
    TIN: taxId,
    C_DOC: 'F01',
    C_DOC_SUB: subtype,
    C_DOC_VER: 9,
    C_DOC_TYPE: 0,
    C_DOC_CNT: 1,
    C_REG: 26,
    C_RAJ: 50,
    PERIOD_MONTH: 3,
    PERIOD_TYPE: 2,
    PERIOD_YEAR: 2026,
    C_STI_ORIG: 2650,
    C_DOC_STAN: 1,
    LINKED_DOCS: linkedFileName && { DOC: { FILENAME: linkedFileName } },
  };
  return {
    fileName: `2650${taxId}F01${subtype}09100000000120320262650.xml`,
    bytes: encodeXml({ DECLAR: { DECLARHEAD, DECLARBODY: { HNAME: 'Тестенко' } } }),
  };
}
