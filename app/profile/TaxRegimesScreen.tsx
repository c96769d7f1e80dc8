import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { getTaxRegime } from '@/domain/profiles/getTaxRegime';
import { useRegimeText } from '@/hooks/profile/useRegimeText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useToday } from '@/hooks/useToday';

export function TaxRegimesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { taxRegimes, regDate } = useActiveProfile();
  const { describeRegime } = useRegimeText();
  const { formatDate } = useDateFormats();
  const currentRegime = getTaxRegime(taxRegimes, useToday());

  return (
    <Screen
      title={t('profile.regimes.title')}
      footer={
        <Button label={t('profile.regimes.add')} icon="plus" onPress={() => navigation.navigate('TaxRegime', {})} />
      }
    >
      <ReadOnlyNotice />
      <RowGroup>
        {taxRegimes.map((regime) => (
          <ListRow
            key={regime.startDate}
            leading={<IconTile icon="layers" tone={regime === currentRegime ? 'accent' : 'neutral'} />}
            title={describeRegime(regime)}
            subtitle={
              regime.startDate === regDate
                ? t('profile.regimes.sinceRegistration')
                : t('profile.regimes.since', { date: formatDate(regime.startDate) })
            }
            onPress={() => navigation.navigate('TaxRegime', { startDate: regime.startDate })}
          />
        ))}
      </RowGroup>
      <Notice message={t('profile.regimes.note')} />
    </Screen>
  );
}
