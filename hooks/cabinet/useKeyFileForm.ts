import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { withErrorCode } from '@/domain/formFields';
import { pickKeyFile, type KeyFile } from '@/services/signature/pickKeyFile';
import { useAction } from '../useAction';
import { useDependencies } from '../useDependencies';

const keyFileSchema = z.object({
  file: z.custom<KeyFile>(Boolean, withErrorCode('cabinet.errors.fileRequired')),
  // Not trimmed: a space can be part of a password.
  password: z.string().min(1, withErrorCode('common.errors.required')),
});

/** The file and password fields. A refusal appears beside the field that caused it. */
export function useKeyFileForm(openKeyFile: (bytes: Uint8Array, password: string) => Promise<unknown>) {
  const dependencies = useDependencies();
  const form = useForm({ resolver: zodResolver(keyFileSchema), defaultValues: { password: '' } });
  // Held outside the form, whose errors are bare codes, because this one can name the key's owner.
  const [fileError, setFileError] = useState<AppError>();

  function showFieldError(error: unknown): void {
    if (!(error instanceof AppError)) throw error;
    if (error.code === 'cabinet.errors.wrongPassword') form.setError('password', withErrorCode(error.code));
    else setFileError(error);
  }

  const chooseFile = useAction(async () => {
    const file = await pickKeyFile(dependencies).catch(showFieldError);
    if (!file) return;
    setFileError(undefined);
    form.setValue('file', file, { shouldValidate: true });
  });

  const submitForm = useAction(() => {
    setFileError(undefined);
    return form.handleSubmit(({ file, password }) => openKeyFile(file.bytes, password).catch(showFieldError))();
  });

  return {
    control: form.control,
    fileError,
    hasPassword: Boolean(form.formState.dirtyFields.password),
    chooseFile: chooseFile.run,
    submitForm: submitForm.run,
  };
}

export type KeyFileForm = ReturnType<typeof useKeyFileForm>;
