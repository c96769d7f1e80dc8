import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TaxSettingsInput } from '@/domain/profiles/profileForm';
import { getMaxLocalRate, LATEST_RULE_YEAR } from '@/domain/tax/ruleYears';
import { formatPercent } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { OptionList } from '../ui/OptionList';
import { RowGroup } from '../ui/RowGroup';
import { Stack } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';

interface Props {
  hasEmployees: boolean;
}

const TAX_GROUPS = [1, 2, 3] as const;

export function TaxSettingsFields({ hasEmployees }: Props) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ taxSettings: TaxSettingsInput }>();
  const { field: group } = useController({ control, name: 'taxSettings.group' });
  const { field: vatPayer } = useController({ control, name: 'taxSettings.vatPayer' });
  const options = TAX_GROUPS.map((value) => ({
    value,
    label: t('profile.group', { group: value }),
    description: t(`profile.fields.groups.group${value}`),
  }));

  return (
    <>
      <Stack gap="sm">
        <OptionList options={options} value={group.value} onChange={group.onChange} />
        <AppText variant="note" color="muted">
          {t('profile.fields.groupHint')}
        </AppText>
      </Stack>
      {group.value === 1 && hasEmployees && <Notice tone="warning" message={t('profile.fields.group1Employees')} />}
      {group.value === 3 ? (
        <RowGroup>
          <SwitchRow
            title={t('profile.fields.vatPayer')}
            subtitle={t('profile.fields.vatPayerHint', { rate: formatPercent(LATEST_RULE_YEAR.group3VatRate) })}
            value={vatPayer.value}
            onChange={vatPayer.onChange}
          />
        </RowGroup>
      ) : (
        <FormField
          control={control}
          name="taxSettings.localRate"
          label={t('profile.fields.localRate')}
          hint={t('profile.fields.localRateHint', {
            rate: formatPercent(getMaxLocalRate(LATEST_RULE_YEAR, group.value)),
          })}
          keyboardType="decimal-pad"
          suffix="%"
        />
      )}
    </>
  );
}
