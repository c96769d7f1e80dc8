import { useTranslation } from 'react-i18next';
import { IndependenceNotice } from '@/components/onboarding/IndependenceNotice';
import { Screen } from '@/components/ui/Screen';

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Home')}>
      <IndependenceNotice />
    </Screen>
  );
}
