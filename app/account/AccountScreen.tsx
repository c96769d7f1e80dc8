import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '@/components/account/LegalLinks';
import { PlanCard } from '@/components/account/PlanCard';
import { SignedInRows } from '@/components/account/SignedInRows';
import { SubscriptionSection } from '@/components/account/SubscriptionSection';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAccountUser } from '@/hooks/account/useAccountUser';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAccountUser();

  return (
    <Screen title={t('account.title')}>
      <PlanCard />
      <SubscriptionSection />
      <Section title={t('account.user.section')} variant="label">
        {user ? (
          <SignedInRows email={user.email} />
        ) : (
          <RowGroup>
            <ListRow
              leading={<IconTile icon="log-in" size="medium" />}
              title={t('account.signIn.submit')}
              subtitle={t('account.user.signInNote')}
              onPress={() => navigation.navigate('SignIn')}
            />
          </RowGroup>
        )}
        <Notice icon="shield" message={t('account.user.privacyNote')} />
        <LegalLinks />
      </Section>
    </Screen>
  );
}
