import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listCredentialFields, type CredentialFormValues } from '@/domain/banks/credentials';
import type { BankProvider } from '@/domain/banks/types';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { FormField } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';
import { Stack } from '../ui/Stack';

interface Props {
  provider: BankProvider;
  form: UseFormReturn<CredentialFormValues, unknown, { credential: string }>;
}

export function CredentialFields({ provider, form }: Props) {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const { run: pasteValue } = useAction(async (name: keyof CredentialFormValues) =>
    form.setValue(name, await clipboard.readText(), { shouldDirty: true, shouldValidate: true }),
  );

  return (
    <Stack gap="lg">
      {listCredentialFields(provider).map((name) => {
        const label = t(`banks.connect.${name}`);
        return (
          <FormField
            key={name}
            control={form.control}
            name={name}
            label={label}
            autoCapitalize="none"
            autoComplete="off"
            isSecret={name === 'token'}
            multiline={name === 'certificate'}
            trailing={
              <IconButton
                variant="plain"
                icon="clipboard"
                label={t('banks.connect.paste', { field: label })}
                onPress={() => pasteValue(name)}
              />
            }
          />
        );
      })}
    </Stack>
  );
}
