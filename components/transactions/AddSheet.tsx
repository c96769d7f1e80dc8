import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../ui/BottomSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { CLASS_ICONS } from './icons';

interface Props {
  onClose: () => void;
}

const CHOICES = ['income', 'expense', 'file'] as const;

export function AddSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openChoice(choice: (typeof CHOICES)[number]) {
    onClose();
    if (choice === 'file') navigation.navigate('ImportFile');
    else navigation.navigate('ManualEntry', { klass: choice });
  }

  return (
    <BottomSheet title={t('transactions.add.title')} onClose={onClose}>
      <RowGroup>
        {CHOICES.map((choice) => (
          <ListRow
            key={choice}
            title={t(`transactions.add.${choice}`)}
            subtitle={t(`transactions.add.${choice}Hint`)}
            leading={<IconTile icon={choice === 'file' ? 'upload' : CLASS_ICONS[choice]} />}
            onPress={() => openChoice(choice)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
