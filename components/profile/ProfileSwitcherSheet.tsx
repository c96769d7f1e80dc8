import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePaidAccess } from '@/hooks/account/usePaidAccess';
import { useRegimeText } from '@/hooks/profile/useRegimeText';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { listProfiles, switchProfile } from '@/services/profiles/profiles';
import { isProfileReadOnly } from '@/services/profiles/writeProfileData';
import { BottomSheet } from '../ui/BottomSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { OptionList } from '../ui/OptionList';
import { RowGroup } from '../ui/RowGroup';

interface Props {
  onClose: () => void;
}

export function ProfileSwitcherSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const activeProfile = useActiveProfile();
  const hasPaidAccess = usePaidAccess();
  const { describeProfile } = useRegimeText();

  const options = useDataQuery(listProfiles).map((profile) => ({
    value: profile.id,
    label: profile.name,
    description: isProfileReadOnly(dependencies, profile.id)
      ? `${describeProfile(profile)} · ${t('profile.switcher.readOnly')}`
      : describeProfile(profile),
  }));

  const selectProfile = useAction((profileId: string) => {
    onClose();
    switchProfile(dependencies, profileId);
  });

  function addProfile() {
    onClose();
    navigation.navigate(hasPaidAccess ? 'NewProfile' : 'Paywall');
  }

  return (
    <BottomSheet title={t('profile.switcher.title')} onClose={onClose}>
      <OptionList options={options} value={activeProfile.id} onChange={selectProfile.run} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="user-plus" size="medium" />}
          title={t('profile.switcher.add')}
          subtitle={t('profile.switcher.addNote')}
          actionIcon={hasPaidAccess ? 'chevron-right' : 'lock'}
          onPress={addProfile}
        />
      </RowGroup>
    </BottomSheet>
  );
}
