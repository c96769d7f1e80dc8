import { ActiveProfileContext } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getActiveProfile } from '@/services/profiles/profiles';
import { RootNavigator } from '../navigation/RootNavigator';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';

export function ProfileGate() {
  const profile = useDataQuery(getActiveProfile);

  if (!profile) return <OnboardingScreen />;
  // The key discards all screen state on a switch, so nothing of one proprietor is shown for another.
  return (
    <ActiveProfileContext value={profile}>
      <RootNavigator key={profile.id} />
    </ActiveProfileContext>
  );
}
