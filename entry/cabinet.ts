import { createCabinetClient } from '@/api/cabinet/cabinetClient';
import type { Fetch } from '@/api/http';
import type { CabinetDependencies } from '@/services/cabinet/dependencies';
import type { CoreDependencies } from '@/services/dependencies';

export function createCabinetDependencies(core: CoreDependencies, fetch: Fetch): CabinetDependencies {
  return {
    cabinetClient: createCabinetClient(fetch, core),
    getCertificateAuthorityClient() {
      const { createCertificateAuthorityClient } =
        require('@/api/certificateAuthorityClient') as typeof import('@/api/certificateAuthorityClient');
      return createCertificateAuthorityClient(fetch);
    },
  };
}
