import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
const ASN1_NULL = '0500';
// Apple's verifier requires these two marker extensions.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: ASN1_NULL };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: ASN1_NULL };

export function generatePemKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(
  name: string,
  extensions: { extname: string }[],
  issuer?: { name: string; privateKey: string },
) {
  const { publicKey, privateKey } = generatePemKeyPair();
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, base64: new X509Certificate(certificate.getPEM()).raw.toString('base64') };
}

/** Signs as the App Store does, under a new certificate chain. */
export function createAppStoreSigner() {
  const root = issueCertificate('Fake root', [CA_EXTENSION]);
  const intermediate = issueCertificate('Fake intermediate', [CA_EXTENSION, INTERMEDIATE_EXTENSION], root);
  const leaf = issueCertificate('Fake App Store', [LEAF_EXTENSION], intermediate);
  const header = { alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] };

  return {
    rootCertificate: root.base64,
    signPayload: (payload: object) =>
      jwt.sign({ signedDate: Date.now(), ...payload }, leaf.privateKey, { algorithm: 'ES256', header }),
  };
}
