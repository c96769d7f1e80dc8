import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getKeyStatus } from '@/services/signature/signatureKey';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';
import { RegistrationSteps } from './RegistrationSteps';

export function SetupGuide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasKey = useDataQuery(getKeyStatus, useActiveProfile().id).state === 'valid';

  return (
    <>
      <MessageCard icon="shopping-bag" title={t('register.setup.title')} message={t('register.setup.message')}>
        {hasKey ? (
          <Button label={t('register.setup.choose')} onPress={() => navigation.navigate('ChooseRegister')} />
        ) : (
          <Button icon="key" label={t('register.setup.addKey')} onPress={() => navigation.navigate('SignatureKey')} />
        )}
      </MessageCard>
      <RegistrationSteps />
    </>
  );
}
