import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getNextStep } from '@/services/tax/getNextStep';
import { SyncPill } from '../banks/SyncPill';
import { HeroCard } from '../ui/HeroCard';
import { NextPayment } from './NextPayment';
import { NoPaymentDue } from './NoPaymentDue';

export function NextStepCard() {
  const step = useDataQuery(getNextStep, useActiveProfile().id);

  return (
    <HeroCard testID="hero">
      {step.state === 'payment' ? <NextPayment step={step} /> : <NoPaymentDue step={step} />}
      <SyncPill />
    </HeroCard>
  );
}
