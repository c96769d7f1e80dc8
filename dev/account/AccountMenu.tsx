import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { hasPaidAccess } from '@/services/account/entitlement';
import { getAccountUser } from '@/services/account/session';
import { refreshSubscription } from '@/services/account/subscription';
import type { DevMenuProps } from '../menu/devMenuProps';
import type { FakeSubscriptionStatus } from './fakeSubscription';
import { PAYMENT_RESULTS, type StoreBillingStandIn } from './storeBillingStandIn';

const STORE_EVENTS: { title: string; status: FakeSubscriptionStatus }[] = [
  { title: 'Charge for a year', status: 'active' },
  { title: 'Expire the subscription', status: 'expired' },
  { title: 'Refund the subscription', status: 'refunded' },
];

export function AccountMenu({ preview, applyChange }: DevMenuProps) {
  const { dependencies, account } = preview;
  // Taken from `dependencies`, where the emulators' stand-in replaces the in-memory one.
  const storeBilling = dependencies.storeBilling as StoreBillingStandIn;

  async function changeStatus(status: FakeSubscriptionStatus) {
    await storeBilling.changeStatus(status);
    await refreshSubscription(dependencies);
  }

  return (
    <>
      <Section title={`Store subscription: ${storeBilling.getSubscription()?.status ?? 'none'}`} variant="label">
        <RowGroup>
          {!getAccountUser(dependencies) && (
            <SwitchRow
              title="Paid access without an account"
              value={hasPaidAccess(dependencies)}
              onChange={(isPaid) => applyChange(() => account.setPaidAccess(isPaid))}
            />
          )}
          {STORE_EVENTS.map(({ title, status }) => (
            <ListRow
              key={status}
              title={title}
              isDisabled={!storeBilling.getSubscription()}
              onPress={() => applyChange(() => changeStatus(status))}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title="Payment sheet result" variant="label">
        <SegmentedControl
          label="Payment sheet result"
          options={PAYMENT_RESULTS.map((value) => ({ value, label: value }))}
          value={storeBilling.getPaymentResult()}
          onChange={(result) => applyChange(() => storeBilling.setPaymentResult(result))}
        />
      </Section>
    </>
  );
}
