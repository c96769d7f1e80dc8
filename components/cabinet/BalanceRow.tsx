import { useTranslation } from 'react-i18next';
import { getOwedMinor } from '@/domain/cabinet/compareBalances';
import type { TaxBalance } from '@/domain/cabinet/types';
import type { TaxKind } from '@/domain/tax/kinds';
import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface Props {
  title: string;
  kind?: TaxKind;
  /** Absent while the cabinet has no account for the tax. */
  balance?: TaxBalance;
  note?: string;
  onPress?: () => void;
}

export function BalanceRow({ title, kind, balance, note, onPress }: Props) {
  const { t } = useTranslation();

  if (!balance) {
    return (
      <ListRow
        leading={<IconTile icon="minus" tone="neutral" />}
        title={title}
        subtitle={t('cabinet.balance.states.noAccount')}
        onPress={onPress}
      />
    );
  }

  const owedMinor = getOwedMinor(balance);
  const parts = [
    { label: t('cabinet.balance.states.debt'), amountMinor: balance.debtMinor },
    { label: t('cabinet.balance.states.penalty'), amountMinor: balance.penaltyMinor },
    {
      label: t(`cabinet.balance.states.${kind === 'esv' ? 'reserved' : 'overpaid'}`),
      amountMinor: balance.overpayMinor,
    },
  ].filter(({ amountMinor }) => amountMinor > 0);
  const lines = parts.map(({ label, amountMinor }) =>
    parts.length > 1 ? `${label} ${formatMoney(amountMinor)}` : label,
  );

  return (
    <ListRow
      leading={
        owedMinor > 0 ? <IconTile icon="alert-circle" tone="danger" /> : <IconTile icon="check" tone="success" />
      }
      title={title}
      subtitle={lines.join('\n') || t('cabinet.balance.states.settled')}
      value={parts.length > 0 ? formatMoney(owedMinor || balance.overpayMinor) : undefined}
      valueColor={owedMinor > 0 ? 'danger' : 'text'}
      onPress={onPress}
    >
      {note ? (
        <AppText variant="note" color="muted">
          {note}
        </AppText>
      ) : null}
    </ListRow>
  );
}
