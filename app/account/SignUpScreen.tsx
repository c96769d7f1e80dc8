import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/components/account/AuthScreen';
import { EMAIL_INPUT_PROPS } from '@/components/account/emailInputProps';
import { LegalLinks } from '@/components/account/LegalLinks';
import { FormField } from '@/components/ui/FormField';
import { IconTile } from '@/components/ui/IconTile';
import { Stack } from '@/components/ui/Stack';
import { signUpFormSchema } from '@/domain/accountForms';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import type { Credentials } from '@/services/account/dependencies';
import { signUp } from '@/services/account/signIn';
import type { ScreenProps } from '../navigation/screenRegistry';
import type { AccountRoutes } from './routes';

type Props = ScreenProps<AccountRoutes['SignUp']>;

export function SignUpScreen({ route }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const action = useAction((credentials: Credentials) => signUp(dependencies, credentials), {
    errorDisplay: 'inline',
    successMessage: t('account.signIn.succeeded'),
  });
  const submitForm = handleSubmit(action.run);

  return (
    <AuthScreen
      title={t('account.signUp.title')}
      illustration={<IconTile icon="user-plus" size="hero" />}
      heading={t('account.signUp.heading')}
      subtitle={t('account.signIn.subtitle')}
      submitLabel={t('account.signUp.submit')}
      onSubmit={submitForm}
      isSubmitting={action.isRunning}
      errorMessage={action.errorMessage}
    >
      <Stack gap="lg">
        <FormField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('account.signIn.email')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          isSecret
          control={control}
          name="password"
          label={t('account.signIn.password')}
          hint={t('account.signUp.passwordHint')}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={() => submitForm()}
        />
        <LegalLinks />
      </Stack>
    </AuthScreen>
  );
}
