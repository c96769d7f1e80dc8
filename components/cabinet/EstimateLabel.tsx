import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

/** Stands in for the cabinet's balance while the profile has no key. */
export function EstimateLabel() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="key" tone="neutral" />}
        title={t('cabinet.balance.estimateTitle')}
        subtitle={t('cabinet.balance.estimateMessage')}
        onPress={() => navigation.navigate('SignatureKey')}
      />
    </RowGroup>
  );
}
