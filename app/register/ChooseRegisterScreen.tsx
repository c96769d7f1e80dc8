import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RegistrationSteps } from '@/components/register/RegistrationSteps';
import { TestModeRow } from '@/components/register/TestModeRow';
import { Button } from '@/components/ui/Button';
import { LoadingBlock } from '@/components/ui/LoadingBlock';
import { MessageCard } from '@/components/ui/MessageCard';
import { OptionList } from '@/components/ui/OptionList';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { sizes } from '@/constants/theme';
import type { RegisterDetails } from '@/domain/register/types';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { getRegister } from '@/services/register/queries';
import { connectRegister, fetchOwnRegisters } from '@/services/register/setup';

export function ChooseRegisterScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const currentRegister = useDataQuery(getRegister, profileId);
  const [registers, setRegisters] = useState<RegisterDetails[]>();
  const [selectedNumber, setSelectedNumber] = useState(currentRegister?.details.fiscalNumber);
  const [isTestMode, setIsTestMode] = useState(currentRegister?.isTestMode ?? false);
  const selectedRegister = registers?.find(({ fiscalNumber }) => fiscalNumber === selectedNumber) ?? registers?.at(0);

  const loadAction = useAction(
    async () => {
      setRegisters(undefined);
      setRegisters(await fetchOwnRegisters(dependencies, profileId));
    },
    { errorDisplay: 'inline' },
  );
  const connectAction = useAction(
    (details: RegisterDetails) => {
      connectRegister(dependencies, profileId, { details, isTestMode });
      navigation.goBack();
    },
    { successMessage: t('register.setup.connected') },
  );
  const loadRegisters = useEffectEvent(() => loadAction.run());
  useEffect(() => void loadRegisters(), []);

  const retryButton = <Button label={t('common.retry')} onPress={loadAction.run} />;
  const footer = selectedRegister && (
    <Button label={t('register.setup.connect')} onPress={() => connectAction.run(selectedRegister)} />
  );

  return (
    <Screen title={t('register.setup.chooseTitle')} footer={footer}>
      {!registers && !loadAction.errorMessage && <LoadingBlock height={sizes.control * 3} />}
      {loadAction.errorMessage ? (
        <MessageCard
          icon="alert-circle"
          tone="danger"
          title={t('register.setup.loadFailed')}
          message={loadAction.errorMessage}
        >
          {retryButton}
        </MessageCard>
      ) : null}
      {registers?.length === 0 && (
        <>
          <MessageCard icon="search" title={t('register.setup.noneTitle')} message={t('register.setup.noneMessage')}>
            {retryButton}
          </MessageCard>
          <RegistrationSteps />
        </>
      )}
      {registers && selectedRegister && (
        <>
          <OptionList
            options={registers.map(({ fiscalNumber, name, pointName, pointAddress }) => ({
              value: fiscalNumber,
              label: pointName,
              description: `${pointAddress}\n${name}\n${t('register.registerNumber')} ${fiscalNumber}`,
            }))}
            value={selectedRegister.fiscalNumber}
            onChange={setSelectedNumber}
          />
          <RowGroup>
            <TestModeRow value={isTestMode} onChange={setIsTestMode} />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
