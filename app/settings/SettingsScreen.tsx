import { useTranslation } from 'react-i18next';
import { IndependenceNotice } from '@/components/onboarding/IndependenceNotice';
import { Screen } from '@/components/ui/Screen';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <IndependenceNotice />
    </Screen>
  );
}
