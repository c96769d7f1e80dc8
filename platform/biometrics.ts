import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Biometrics } from '@/services/device';

export const biometrics: Biometrics = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'confirmed' : 'cancelled';
  },
};
