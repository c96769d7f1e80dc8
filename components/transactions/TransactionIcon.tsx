import type { Tone } from '@/constants/theme';
import type { Transaction, TransactionClass } from '@/domain/transactions/types';
import { IconTile } from '../ui/IconTile';
import { CATEGORY_ICONS, CLASS_ICONS } from './icons';

interface Props {
  transaction: Transaction;
}

/** Only the classes that matter for tax are coloured. */
const CLASS_TONES: Partial<Record<TransactionClass, Tone>> = { income: 'success', taxPayment: 'accent' };

export function TransactionIcon({ transaction: { klass, category } }: Props) {
  const icon = klass === 'expense' && category ? CATEGORY_ICONS[category] : CLASS_ICONS[klass];
  return <IconTile icon={icon} tone={CLASS_TONES[klass] ?? 'neutral'} />;
}
