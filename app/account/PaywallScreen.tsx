import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FeatureList } from '@/components/account/FeatureList';
import { LegalLinks } from '@/components/account/LegalLinks';
import { OfferCard } from '@/components/account/OfferCard';
import { PAID_FEATURES } from '@/components/account/paidFeatures';
import { PurchaseFooter } from '@/components/account/PurchaseFooter';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { useCloseWhen } from '@/hooks/account/useCloseWhen';
import { usePaidAccess } from '@/hooks/account/usePaidAccess';
import { useRestoreAction } from '@/hooks/account/useRestoreAction';
import { useStoreName } from '@/hooks/account/useStoreName';
import { useSubscriptionOffer } from '@/hooks/account/useSubscriptionOffer';
import { useDependencies } from '@/hooks/useDependencies';
import { trackEvent } from '@/services/analytics/trackEvent';
import { getErrorMessage } from '@/utils/errorMessages';

export function PaywallScreen() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const store = useStoreName();
  const restore = useRestoreAction();
  const { offer, error, reloadOffer } = useSubscriptionOffer();
  useCloseWhen(usePaidAccess());
  useEffect(() => trackEvent(dependencies, 'paywallOpened'), [dependencies]);

  return (
    <Screen title={t('account.packageName')} footer={offer && <PurchaseFooter offer={offer} />}>
      {error ? (
        <Notice
          tone="warning"
          icon="wifi-off"
          message={getErrorMessage(t, error)}
          action={{ label: t('common.retry'), onPress: reloadOffer }}
        />
      ) : (
        <OfferCard offer={offer} />
      )}
      <Section title={t('account.paywall.title')}>
        <FeatureList features={PAID_FEATURES} />
        <Notice tone="success" message={t('account.paywall.alwaysFree')} />
      </Section>
      <Stack gap="xs">
        <AppText variant="note" color="muted" align="center">
          {t('account.paywall.renewalTerms', { store })}
        </AppText>
        <Button
          isCompact
          variant="text"
          label={t('account.paywall.restore')}
          isLoading={restore.isRunning}
          onPress={restore.run}
        />
        <LegalLinks />
      </Stack>
    </Screen>
  );
}
