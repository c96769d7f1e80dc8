import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRegimeText } from '@/hooks/profile/useRegimeText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { ProfileSwitcherSheet } from '../profile/ProfileSwitcherSheet';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';

export function ProprietorCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useActiveProfile();
  const { describeProfile } = useRegimeText();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <Card>
      <Inline gap="md">
        <Avatar name={profile.name} />
        <Stack gap="xxs" style={styles.details}>
          <AppText variant="header">{profile.name}</AppText>
          <AppText variant="note" color="muted">
            {t('settings.taxId', { taxId: profile.taxId })}
          </AppText>
          <AppText variant="caption" color="accentText">
            {describeProfile(profile)}
          </AppText>
        </Stack>
      </Inline>
      <Inline isWrapping>
        <Button
          isCompact
          variant="tinted"
          label={t('settings.editProfile')}
          onPress={() => navigation.navigate('ProfileDetails')}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('profile.switcher.title')}
          onPress={() => setIsSwitcherOpen(true)}
          style={styles.button}
        />
      </Inline>
      {isSwitcherOpen && <ProfileSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  button: { flexGrow: 1 },
});
