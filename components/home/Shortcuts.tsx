import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { isCashOnly } from '@/services/tax/isCashOnly';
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
  const hasOnlyCash = useDataQuery(isCashOnly, useActiveProfile().id);
  const [importShortcut, ...otherShortcuts] = SHORTCUTS.map(({ route, icon }) => ({
    icon,
    label: t(`home.shortcuts.${route}`),
    onPress: () => navigation.navigate(route),
  }));
  const cashShortcut = {
    icon: 'plus' as const,
    label: t('home.shortcuts.ManualEntry'),
    onPress: () => navigation.navigate('ManualEntry', { klass: 'income' }),
  };

  return (
    <Section title={t('home.shortcuts.title')}>
      <ShortcutBar shortcuts={[hasOnlyCash ? cashShortcut : importShortcut, ...otherShortcuts]} />
    </Section>
  );
}
