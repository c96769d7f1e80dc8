import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';

export function EmptyTransactions() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <MessageCard icon="inbox" title={t('transactions.empty.title')} message={t('transactions.empty.message')}>
      <Button label={t('transactions.empty.connectBank')} onPress={() => navigation.navigate('Banks')} />
      <Button
        variant="secondary"
        label={t('transactions.add.file')}
        onPress={() => navigation.navigate('ImportFile')}
      />
    </MessageCard>
  );
}
