import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TruncatedText } from '@/components/ui/TruncatedText';
import { spacing } from '@/constants/theme';
import { getQuarter, getQuarterRange, type Quarter } from '@/domain/periods';
import { useRegimeText } from '@/hooks/profile/useRegimeText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { ProfileSwitcherSheet } from '../profile/ProfileSwitcherSheet';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { Inline } from '../ui/Inline';
import { OptionSheet } from '../ui/OptionSheet';
import { Touchable } from '../ui/Touchable';

interface Props {
  quarters: Quarter[];
  quarter: Quarter;
  onQuarterChange: (quarter: Quarter) => void;
}

export function HomeTopBar({ quarters, quarter, onQuarterChange }: Props) {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const { describeProfile } = useRegimeText();
  const { formatQuarter, formatShortQuarter } = useDateFormats();
  const isCompact = useIsCompactLayout();
  const [openSheet, setOpenSheet] = useState<'profiles' | 'quarters'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Inline>
      <Touchable
        aria-label={`${t('profile.switcher.open')}: ${profile.name}`}
        onPress={() => setOpenSheet('profiles')}
        style={styles.profile}
      >
        <Avatar name={profile.name} />
        <View style={styles.names}>
          <AppText variant="caption" color="muted">
            {describeProfile(profile)}
          </AppText>
          <TruncatedText variant="section">{abbreviateName(profile.name)}</TruncatedText>
        </View>
      </Touchable>
      <Chip
        label={isCompact ? formatShortQuarter(quarter) : `${formatShortQuarter(quarter)} ${quarter.year}`}
        accessibilityLabel={`${t('home.period')}: ${formatQuarter(quarter)}`}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet('quarters')}
      />
      {openSheet === 'profiles' && <ProfileSwitcherSheet onClose={closeSheet} />}
      {openSheet === 'quarters' && (
        <OptionSheet
          title={t('home.period')}
          options={quarters.map((choice) => ({
            value: getQuarterRange(choice).startDate,
            label: formatQuarter(choice),
          }))}
          value={getQuarterRange(quarter).startDate}
          onChange={(startDate) => onQuarterChange(getQuarter(startDate))}
          onClose={closeSheet}
        />
      )}
    </Inline>
  );
}

/** The surname followed by initials. */
function abbreviateName(name: string): string {
  const [surname, ...givenNames] = name.split(' ');
  return [surname, ...givenNames.map((givenName) => `${givenName.charAt(0)}.`)].join(' ');
}

const styles = StyleSheet.create({
  profile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
});
