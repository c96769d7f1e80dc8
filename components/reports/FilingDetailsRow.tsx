import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ReturnKind } from '@/domain/tax/kinds';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface Props {
  kind: ReturnKind;
}

export function FilingDetailsRow({ kind }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon="map-pin" />}
      title={t('reports.details.title')}
      subtitle={t('reports.links.details')}
      onPress={() => navigation.navigate('FilingDetails', { kind })}
    />
  );
}
