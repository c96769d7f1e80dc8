import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PaidGate } from '@/components/account/PaidGate';
import { PerformanceOverview } from '@/components/insights/PerformanceOverview';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePaidAccess } from '@/hooks/account/usePaidAccess';

export function PerformanceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addButton = usePaidAccess() && (
    <IconButton
      icon="plus"
      label={t('insights.expenses.add')}
      onPress={() => navigation.navigate('ManualEntry', { klass: 'expense' })}
    />
  );

  return (
    <Screen title={t('insights.performance.title')} actions={addButton}>
      <PaidGate feature="performance">
        <PerformanceOverview />
      </PaidGate>
    </Screen>
  );
}
