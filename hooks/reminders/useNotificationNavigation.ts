import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { listProfiles, switchProfile } from '@/services/profiles/profiles';
import { useLockStore } from '@/store/lockStore';
import { useNotificationStore } from '@/store/notificationStore';
import { useActiveProfile } from '../useActiveProfile';
import { useDependencies } from '../useDependencies';

const TARGET_TABS = {
  home: 'Home',
  pay: 'Home',
  reports: 'Reports',
  payroll: 'Reports',
  register: 'Register',
} as const;

/** Opens what a tapped notification names, in its own profile, once the app is unlocked. */
export function useNotificationNavigation(): void {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const activeProfileId = useActiveProfile().id;
  const target = useNotificationStore((state) => state.pendingTarget);
  const isContentHidden = useLockStore((state) => state.isContentHidden);

  useEffect(() => {
    if (!target || isContentHidden) return;
    const { profileId, screen } = target;
    const profileExists = listProfiles(dependencies).some(({ id }) => id === profileId);
    if (profileExists && profileId !== activeProfileId) {
      // The switch remounts the navigator, and this effect runs again there.
      switchProfile(dependencies, profileId);
      return;
    }

    useNotificationStore.setState({ pendingTarget: undefined });
    if (!profileExists) return;
    navigation.navigate('Tabs', { screen: TARGET_TABS[screen] }, { pop: true });
    if (target.screen === 'pay') navigation.navigate('Pay', { obligationId: target.obligationId });
    if (target.screen === 'payroll') navigation.navigate('PayrollMonth', { monthStart: target.monthStart });
  }, [target, isContentHidden, activeProfileId, dependencies, navigation]);
}
