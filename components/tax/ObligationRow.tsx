import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { Obligation } from '@/domain/payments/types';
import { isTaxKind, type ObligationKind } from '@/domain/tax/kinds';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { capitalizeText, formatMoney } from '@/utils/format';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ObligationStatusBadge } from './ObligationStatusBadge';

interface Props {
  obligation: Obligation;
  onPress: () => void;
  /** Replaces the icon of the obligation's kind. */
  leading?: ReactNode;
  /** Replaces the status badge. */
  status?: ReactNode;
  /** False where a heading above already names the period. */
  showsPeriod?: boolean;
}

export const OBLIGATION_ICONS: Record<ObligationKind, IconName> = {
  singleTax: 'percent',
  military: 'shield',
  esv: 'umbrella',
  declaration: 'file-text',
  employerReturn: 'users',
};

export function ObligationRow({ obligation, onPress, leading, status, showsPeriod = true }: Props) {
  const { getTitle, getPeriodName, getDeadlineText } = useObligationText();
  const deadlineText = getDeadlineText(obligation);

  return (
    <ListRow
      testID={obligation.id}
      leading={leading ?? <IconTile icon={OBLIGATION_ICONS[obligation.kind]} tone="neutral" />}
      title={getTitle(obligation)}
      subtitle={capitalizeText(showsPeriod ? `${getPeriodName(obligation)} · ${deadlineText}` : deadlineText)}
      value={isTaxKind(obligation.kind) ? formatMoney(obligation.amountMinor) : undefined}
      onPress={onPress}
    >
      <View style={styles.status}>{status ?? <ObligationStatusBadge obligation={obligation} />}</View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.xxs },
});
