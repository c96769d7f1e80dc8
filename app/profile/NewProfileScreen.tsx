import { useNavigation } from '@react-navigation/native';
import { ProfileWizard } from '@/components/profile/ProfileWizard';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { useNewProfileForm } from '@/hooks/profile/useNewProfileForm';

/** Creating the profile makes it active, which replaces the navigator and so closes this screen. */
export function NewProfileScreen() {
  const navigation = useNavigation();
  const form = useNewProfileForm();

  return (
    <>
      <ProfileWizard form={form} onExit={navigation.goBack} />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </>
  );
}
