import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '../ui/Section';
import { ShortcutBar } from '../ui/ShortcutBar';

const SHORTCUTS = [
  { route: 'ImportFile', icon: 'upload' },
  { route: 'Banks', icon: 'credit-card' },
  { route: 'Performance', icon: 'pie-chart' },
  { route: 'Ledger', icon: 'book-open' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortcuts = SHORTCUTS.map(({ route, icon }) => ({
    icon,
    label: t(`home.shortcuts.${route}`),
    onPress: () => navigation.navigate(route),
  }));

  return (
    <Section title={t('home.shortcuts.title')}>
      <ShortcutBar shortcuts={shortcuts} />
    </Section>
  );
}
