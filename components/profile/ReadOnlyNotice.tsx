import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { isProfileReadOnly } from '@/services/profiles/writeProfileData';
import { Notice } from '../ui/Notice';

export function ReadOnlyNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useDataQuery(isProfileReadOnly, useActiveProfile().id);

  if (!isReadOnly) return null;
  return (
    <Notice
      tone="warning"
      icon="lock"
      message={t('profile.errors.readOnly')}
      action={{ label: t('profile.readOnlyAction'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
