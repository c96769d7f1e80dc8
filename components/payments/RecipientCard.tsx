import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import type { TaxKind } from '@/domain/tax/kinds';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getRecipient } from '@/services/payments/recipients';
import { OBLIGATION_ICONS } from '../tax/ObligationRow';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Stack } from '../ui/Stack';
import { RecipientStatusNotice } from './RecipientStatusNotice';
import { RecipientSummary } from './RecipientSummary';

interface Props {
  kind: TaxKind;
}

export function RecipientCard({ kind }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recipient = useDataQuery(getRecipient, useActiveProfile().id, kind);

  return (
    <RowGroup testID={`recipient-${kind}`}>
      <ListRow
        leading={<IconTile icon={OBLIGATION_ICONS[kind]} size="medium" />}
        title={t(`tax.kinds.${kind}`)}
        subtitle={recipient ? undefined : t('payments.accounts.notSet')}
        actionIcon={recipient ? 'edit-2' : 'plus'}
        onPress={() => navigation.navigate('RecipientAccount', { kind })}
      />
      {recipient && (
        <Stack style={styles.details}>
          <RecipientSummary account={recipient} />
          <RecipientStatusNotice status={recipient.status} />
        </Stack>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.lg },
});
