import { useNavigation } from '@react-navigation/native';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface Props {
  route:
    'TaxRegimes' | 'RecipientAccounts' | 'Reminders' | 'Banks' | 'SignatureKey' | 'Account' | 'Disclaimer' | 'Privacy';
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function SettingsLink({ route, icon, title, subtitle }: Props) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon={icon} size="medium" />}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate(route)}
    />
  );
}
