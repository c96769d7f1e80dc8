import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '@/hooks/useAction';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';

interface Props<Value> {
  title: string;
  label: string;
  hint: string;
  suffix: string;
  initialText: string;
  schema: z.ZodType<Value, string>;
  onSave: (value: Value) => unknown;
  /** A second button, such as one that restores the automatic value. */
  alternative?: { label: string; onPress: () => unknown };
  onClose: () => void;
}

/** A sheet that edits one number. It closes once the change is saved, and keeps the typed text after a failure. */
export function NumberSheet<Value>({
  title,
  initialText,
  schema,
  onSave,
  alternative,
  onClose,
  ...labels
}: Props<Value>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialText },
  });
  const commit = useAction(
    async (saveChange: () => unknown) => {
      await saveChange();
      onClose();
    },
    { successMessage: t('common.saved') },
  );
  const submitForm = handleSubmit(({ value }) => commit.run(() => onSave(value)));

  const footer = (
    <>
      <Button label={t('common.save')} isLoading={commit.isRunning} onPress={submitForm} />
      {alternative && (
        <Button
          variant="text"
          isCompact
          label={alternative.label}
          isDisabled={commit.isRunning}
          onPress={() => commit.run(alternative.onPress)}
        />
      )}
    </>
  );

  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <FormField
        {...labels}
        control={control}
        name="value"
        keyboardType="decimal-pad"
        isProminent
        autoFocus
        selectTextOnFocus
      />
    </BottomSheet>
  );
}
