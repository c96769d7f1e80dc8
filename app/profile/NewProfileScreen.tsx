import { useNavigation } from '@react-navigation/native';
import { ProfileWizard, useNewProfileForm } from '@/components/profile/ProfileWizard';
import { DiscardGuard } from '@/components/ui/DiscardGuard';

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
