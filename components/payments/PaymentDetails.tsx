import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PaymentOrder } from '@/domain/payments/nbuQr';
import type { RecipientAccount } from '@/domain/payments/types';
import { useOrderFields } from '@/hooks/payments/useOrderFields';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { CopyRow } from './CopyRow';
import { RecipientOrigin } from './RecipientOrigin';

interface Props {
  order: PaymentOrder;
  account: RecipientAccount;
}

export function PaymentDetails({ order, account }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fields, copyAllFields } = useOrderFields(order);

  return (
    <Section
      title={t('payments.pay.details')}
      action={{
        label: t('payments.accounts.edit'),
        onPress: () => navigation.navigate('RecipientAccount', { kind: account.kind }),
      }}
    >
      <RowGroup>
        {fields.map((field) => (
          <CopyRow key={field.label} {...field} />
        ))}
      </RowGroup>
      <RecipientOrigin account={account} />
      <Button variant="tinted" icon="copy" label={t('payments.pay.copyAll')} onPress={copyAllFields} />
    </Section>
  );
}
