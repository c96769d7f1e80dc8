import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { ActivityFields } from '@/components/reports/ActivityFields';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { createFilingDetailsSchema, type FilingDetails } from '@/domain/filings/detailsForm';
import type { ReturnKind } from '@/domain/tax/kinds';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { getInitialDetails, saveFilingDetails } from '@/services/filings/filingDetails';
import type { ScreenProps } from '../navigation/screenRegistry';

export function FilingDetailsScreen({ route: { params } }: ScreenProps<{ kind: ReturnKind }>) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { id: profileId, hasEmployees } = useActiveProfile();
  const { details, isFromCabinet } = useDataQuery(getInitialDetails, profileId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFilingDetailsSchema(params.kind)),
    defaultValues: details,
  });
  const saveDetails = useAction((values: FilingDetails) => saveFilingDetails(dependencies, profileId, values), {
    successMessage: t('common.saved'),
  });

  return (
    <Screen
      title={t('reports.details.title')}
      subtitle={t('reports.details.subtitle')}
      footer={<Button label={t('common.save')} onPress={handleSubmit((values) => saveDetails.run(values))} />}
    >
      <ReadOnlyNotice />
      <Notice
        tone="accent"
        message={t(isFromCabinet ? 'reports.details.fromCabinet' : 'reports.details.whereToFind')}
      />
      <FormField
        control={control}
        name="taxOfficeName"
        label={t('reports.details.taxOfficeName')}
        hint={t('reports.details.taxOfficeNameHint')}
      />
      <FormField
        control={control}
        name="taxOfficeCode"
        label={t('profile.fields.taxOfficeCode')}
        keyboardType="number-pad"
      />
      <FormField control={control} name="taxAddress" label={t('reports.details.taxAddress')} multiline />
      {(hasEmployees || params.kind === 'employerReturn') && (
        <>
          <FormField
            control={control}
            name="postalCode"
            label={t('reports.details.postalCode')}
            keyboardType="number-pad"
          />
          <FormField
            control={control}
            name="katottgCode"
            label={t('reports.details.katottgCode')}
            hint={t('reports.details.katottgCodeHint')}
            autoCapitalize="characters"
          />
        </>
      )}
      <ActivityFields control={control} />
      <Section title={t('reports.details.contacts')}>
        <FormField
          control={control}
          name="email"
          label={t('reports.details.email')}
          keyboardType="email-address"
          autoCapitalize="none"
        />
        <FormField control={control} name="phone" label={t('reports.details.phone')} keyboardType="phone-pad" />
      </Section>
      <DiscardGuard hasChanges={formState.isDirty} isSaved={saveDetails.hasSucceeded} />
    </Screen>
  );
}
