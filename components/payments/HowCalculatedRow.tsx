import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface Props {
  obligationId: string;
}

export function HowCalculatedRow({ obligationId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="info" size="medium" />}
      title={t('tax.calculation.title')}
      onPress={() => navigation.navigate('HowCalculated', { obligationId }, { pop: true })}
    />
  );
}
