import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatKyivTime } from '@/domain/dates';
import { getSignedTotal } from '@/domain/register/receipts';
import type { Receipt } from '@/domain/register/types';
import { formatMoney } from '@/utils/format';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ReceiptStatusBadge } from './ReceiptStatusBadge';

interface Props {
  receipt: Receipt;
  showsDate?: boolean;
}

export const RECEIPT_ICONS = {
  sale: 'shopping-bag',
  refund: 'corner-up-left',
  deposit: 'download',
  withdrawal: 'upload',
} as const;

const TONES = { sale: 'accent', refund: 'danger', deposit: 'neutral', withdrawal: 'neutral' } as const;

export function ReceiptRow({ receipt, showsDate }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, items, payment, status, issuedAt, replacedFiscalNos } = receipt;
  const details = [
    formatKyivTime(issuedAt, showsDate ? 'dd.MM.yyyy, HH:mm' : 'HH:mm'),
    t(`register.payments.${payment}`),
    items.length > 1 && t('register.receipt.itemCount', { count: items.length }),
  ];

  return (
    <ListRow
      title={kind === 'sale' ? items[0].name : t(`register.kinds.${kind}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatMoney(getSignedTotal(receipt))}
      leading={
        <IconTile
          icon={kind === 'sale' && payment === 'card' ? 'credit-card' : RECEIPT_ICONS[kind]}
          tone={TONES[kind]}
        />
      }
      onPress={() => navigation.navigate('Receipt', { receiptId: id })}
    >
      {status !== 'fiscal' && <ReceiptStatusBadge status={status} />}
      {replacedFiscalNos.length > 0 && <Badge tone="warning" icon="hash" label={t('register.renumbered.badge')} />}
    </ListRow>
  );
}
