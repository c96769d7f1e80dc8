import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TestModeRow } from '@/components/register/TestModeRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OptionList } from '@/components/ui/OptionList';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { roundCash } from '@/domain/register/receipts';
import { ROUNDING_STEPS, type RegisterSettings } from '@/domain/register/types';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { getOpenShift, getRegister } from '@/services/register/queries';
import { updateRegisterSettings } from '@/services/register/setup';
import { formatMoney } from '@/utils/format';

const EXAMPLE_AMOUNT_MINOR = 171_38;

export function RegisterSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const register = useDataQuery(getRegister, profileId);
  const shift = useDataQuery(getOpenShift, profileId);
  const updateAction = useAction((changes: Partial<RegisterSettings>) =>
    updateRegisterSettings(dependencies, profileId, changes),
  );

  if (!register) return null;
  const { details, isTestMode, roundingStepMinor } = register;
  const isShiftOpen = shift !== undefined;

  return (
    <Screen title={t('register.settings.title')}>
      <Section variant="label" title={details.name}>
        <RowGroup>
          <ListRow title={details.pointName} subtitle={details.pointAddress} />
          <ListRow title={t('register.registerNumber')} value={details.fiscalNumber} />
          <TestModeRow
            value={shift?.isTest ?? isTestMode}
            isDisabled={isShiftOpen}
            onChange={(value) => updateAction.run({ isTestMode: value })}
          />
          <ListRow
            title={t('register.settings.change')}
            isDisabled={isShiftOpen}
            onPress={() => navigation.navigate('ChooseRegister')}
          />
        </RowGroup>
        {isShiftOpen && <Notice icon="lock" message={t('register.settings.locked')} />}
      </Section>
      <Section variant="label" title={t('register.settings.rounding')}>
        <OptionList
          options={ROUNDING_STEPS.map((stepMinor) => ({
            value: stepMinor,
            label:
              stepMinor === 1 ? t('register.settings.noRounding') : t('register.settings.roundingStep', { stepMinor }),
            description: `${formatMoney(EXAMPLE_AMOUNT_MINOR)} → ${formatMoney(roundCash(EXAMPLE_AMOUNT_MINOR, stepMinor))}`,
          }))}
          value={roundingStepMinor}
          onChange={(value) => updateAction.run({ roundingStepMinor: value })}
        />
      </Section>
    </Screen>
  );
}
