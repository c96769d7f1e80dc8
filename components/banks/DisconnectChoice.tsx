import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { disconnectBank } from '@/services/banks/disconnectBank';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { OptionList } from '../ui/OptionList';
import { Stack } from '../ui/Stack';

interface Props {
  connectionId: string;
  onCancel: () => void;
}

const ROW_CHOICES = ['keepRows', 'deleteRows'] as const;

export function DisconnectChoice({ connectionId, onCancel }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [choice, setChoice] = useState<(typeof ROW_CHOICES)[number]>('keepRows');
  const { run, isRunning } = useAction(
    () => disconnectBank(dependencies, connectionId, { shouldDeleteRows: choice === 'deleteRows' }),
    { successMessage: t('banks.disconnect.done') },
  );
  const options = ROW_CHOICES.map((value) => ({
    value,
    label: t(`banks.disconnect.${value}`),
    description: t(`banks.disconnect.${value}Hint`),
  }));

  return (
    <>
      <AppText color="secondary">{t('banks.disconnect.message')}</AppText>
      <OptionList options={options} value={choice} onChange={setChoice} />
      <Stack gap="sm">
        <Button label={t('banks.actions.disconnect')} variant="danger" isLoading={isRunning} onPress={run} />
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </Stack>
    </>
  );
}
