const UA = '1.2.804.2.1.1.1';
const PKCS = '1.2.840.113549.1';
const IIT = '1.3.6.1.4.1.19398.1.1';

export const OID = {
  gostDigest: `${UA}.1.2.1`,
  gostSignature: `${UA}.1.3.1.1`,
  gostHmac: `${UA}.1.1.2`,
  gostCfb: `${UA}.1.1.1.3`,
  gostKeyWrap: `${UA}.1.1.1.5`,
  gostKeyAgreement: `${UA}.1.3.4`,
  gostCurve257: `${UA}.1.3.1.1.2.6`,
  gostCurve431: `${UA}.1.3.1.1.2.9`,

  kupynaDigest: `${UA}.1.2.2.1`,
  kupynaSignatureFamily: `${UA}.1.3.6`,
  kupynaSignature: `${UA}.1.3.6.1.1`,
  kupynaKmac: `${UA}.1.2.2.4`,
  kalynaCbc: `${UA}.1.1.3.5.2`,
  kupynaCurve257: `${UA}.1.3.6.1.1.2.6`,
  kupynaCurve431: `${UA}.1.3.6.1.1.2.9`,

  commonName: '2.5.4.3',
  subjectSerialNumber: '2.5.4.5',
  organizationId: '2.5.4.97',
  subjectDirectoryAttributes: '2.5.29.9',
  subjectKeyId: '2.5.29.14',
  keyUsage: '2.5.29.15',
  subjectInfoAccess: '1.3.6.1.5.5.7.1.11',
  timestampAccess: '1.3.6.1.5.5.7.48.3',
  taxId: `${UA}.11.1.4.1.1`,

  data: `${PKCS}.7.1`,
  signedData: `${PKCS}.7.2`,
  envelopedData: `${PKCS}.7.3`,
  encryptedData: `${PKCS}.7.6`,
  contentType: `${PKCS}.9.3`,
  messageDigest: `${PKCS}.9.4`,
  signingTime: `${PKCS}.9.5`,
  timestampInfo: `${PKCS}.9.16.1.4`,
  signatureTimestamp: `${PKCS}.9.16.2.14`,
  signingCertificateV2: `${PKCS}.9.16.2.47`,

  pbkdf2: `${PKCS}.5.12`,
  pbes2: `${PKCS}.5.13`,
  keyBag: `${PKCS}.12.10.1.1`,
  shroudedKeyBag: `${PKCS}.12.10.1.2`,
  certificateBag: `${PKCS}.12.10.1.3`,
  legacyKeyStore: `${IIT}.1.2`,
  agreementKeyCurve: `${IIT}.2.2`,
  agreementKeyBits: `${IIT}.2.3`,
} as const;
