import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RecipientGuide } from '@/components/payments/RecipientGuide';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { createRecipientSchema } from '@/domain/payments/recipientAccounts';
import type { RecipientDetails } from '@/domain/payments/types';
import type { TaxKind } from '@/domain/tax/kinds';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useToday } from '@/hooks/useToday';
import { getRecipient, removeRecipient, saveRecipient } from '@/services/payments/recipients';
import type { ScreenProps } from '../navigation/screenRegistry';

const FIELD_NAMES = ['iban', 'recipientCode', 'recipientName'] as const;

export function RecipientAccountScreen({ route }: ScreenProps<{ kind: TaxKind }>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profile = useActiveProfile();
  const isCompact = useIsCompactLayout();
  const { showSuccess } = useFeedback();
  const recipient = useDataQuery(getRecipient, profile.id, kind);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const { iban = '', recipientCode = '', recipientName = '' } = recipient ?? {};
  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(createRecipientSchema(kind, useToday())),
    mode: 'onTouched',
    defaultValues: { iban, recipientCode, recipientName },
  });

  const saveAccount = useAction(
    (details: RecipientDetails) => saveRecipient(dependencies, profile.id, { ...details, kind, origin: 'manual' }),
    { successMessage: t('common.saved') },
  );
  const removeAccount = useAction(() => removeRecipient(dependencies, profile.id, kind));

  async function fillFields(details: RecipientDetails) {
    for (const name of FIELD_NAMES) setValue(name, details[name], { shouldDirty: true, shouldTouch: true });
    if (await trigger(FIELD_NAMES, { shouldFocus: true })) showSuccess(t('payments.form.pasted'));
  }

  return (
    <Screen
      title={t('payments.pay.details')}
      subtitle={t(`tax.kinds.${kind}`)}
      footer={<Button label={t('common.save')} onPress={handleSubmit((details) => saveAccount.run(details))} />}
    >
      <ReadOnlyNotice />
      {recipient?.origin === 'cabinet' && <Notice message={t('payments.form.cabinetOverrides')} />}
      <RecipientGuide kind={kind} onPaste={fillFields} />
      <FormField
        control={control}
        name="iban"
        label={t('payments.fields.iban')}
        placeholder="UA"
        autoCapitalize="characters"
        multiline={isCompact}
        submitBehavior="blurAndSubmit"
      />
      <FormField
        control={control}
        name="recipientCode"
        label={t('payments.fields.recipientCode')}
        keyboardType="number-pad"
      />
      <FormField control={control} name="recipientName" label={t('payments.fields.recipientName')} multiline />
      {recipient && recipient.origin !== 'statement' && (
        <Button variant="danger" label={t('payments.form.remove')} onPress={() => setIsConfirmingRemoval(true)} />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={t('payments.form.removeTitle')}
          message={t('payments.form.removeMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={removeAccount.run}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty} isSaved={saveAccount.hasSucceeded || removeAccount.hasSucceeded} />
    </Screen>
  );
}
