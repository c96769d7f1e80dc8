import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface Props {
  obligationId: string;
}

export function FiledElsewhereRow({ obligationId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon="check-square" />}
      title={t('reports.filing.filedElsewhere')}
      subtitle={t('reports.filing.filedElsewhereNote')}
      onPress={() => navigation.navigate('Settlement', { obligationId })}
    />
  );
}
