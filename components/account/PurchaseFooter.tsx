import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunSignedIn } from '@/hooks/account/useRunSignedIn';
import { useStoreName } from '@/hooks/account/useStoreName';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useFeedback } from '@/hooks/useFeedback';
import type { SubscriptionOffer } from '@/services/account/dependencies';
import { startSubscription } from '@/services/account/subscription';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  offer: SubscriptionOffer;
}

export function PurchaseFooter({ offer: { displayPrice, hasFreeTrial } }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const store = useStoreName();
  const runSignedIn = useRunSignedIn();
  const { showSuccess } = useFeedback();
  const [isPending, setIsPending] = useState(false);

  const purchase = useAction(
    async () => {
      setIsPending(false);
      const outcome = await startSubscription(dependencies);
      setIsPending(outcome === 'pending');
      if (outcome === 'active') showSuccess(t('account.paywall.activated'));
    },
    { errorDisplay: 'inline' },
  );

  return (
    <>
      {isPending && <Notice tone="warning" icon="clock" message={t('account.paywall.pendingMessage', { store })} />}
      {purchase.errorMessage ? <Notice tone="danger" message={purchase.errorMessage} /> : null}
      <Button
        label={t(hasFreeTrial ? 'account.paywall.startTrial' : 'account.paywall.subscribe')}
        isLoading={purchase.isRunning}
        onPress={() => runSignedIn(purchase.run)}
      />
      <AppText variant="caption" color="muted" align="center">
        {t(hasFreeTrial ? 'account.paywall.trialSummary' : 'account.paywall.priceSummary', { price: displayPrice })}
      </AppText>
    </>
  );
}
