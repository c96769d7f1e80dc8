import { useTranslation } from 'react-i18next';
import type { ReceiptStatus } from '@/domain/register/types';
import { Badge } from '../ui/Badge';

interface Props {
  status: ReceiptStatus;
}

const APPEARANCES = {
  pending: { tone: 'neutral', icon: 'clock' },
  offline: { tone: 'warning', icon: 'wifi-off' },
  fiscal: { tone: 'success', icon: 'check' },
} as const;

export function ReceiptStatusBadge({ status }: Props) {
  const { t } = useTranslation();

  return <Badge {...APPEARANCES[status]} label={t(`register.statuses.${status}`)} />;
}
