import type { CertificateAuthorityClient } from '../signature/certificateAuthorityClient';
import type { CabinetClient } from './cabinetClient';

export interface CabinetDependencies {
  cabinetClient: CabinetClient;
  /** The first call evaluates the signature code. */
  getCertificateAuthorityClient(): CertificateAuthorityClient;
}
