import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/components/account/AuthScreen';
import { EMAIL_INPUT_PROPS } from '@/components/account/emailInputProps';
import { AppLogo } from '@/components/ui/AppLogo';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stack } from '@/components/ui/Stack';
import { sizes } from '@/constants/theme';
import { signInFormSchema, type SignInValues } from '@/domain/accountForms';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { requestSignInCode, signInWithPassword } from '@/services/account/signIn';

const METHODS = ['code', 'password'] as const;

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const { control, handleSubmit, setValue, setFocus } = useForm<SignInValues>({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { method: 'code', email: '', password: '' },
  });
  const [method, typedEmail] = useWatch({ control, name: ['method', 'email'] });
  const isCodeMethod = method === 'code';

  const codeAction = useAction(
    async ({ email }: SignInValues) => {
      const { resendDelaySeconds } = await requestSignInCode(dependencies, email);
      if (navigation.isFocused()) navigation.navigate('SignInCode', { email, resendDelaySeconds });
    },
    { errorDisplay: 'inline' },
  );
  const passwordAction = useAction((values: SignInValues) => signInWithPassword(dependencies, values), {
    errorDisplay: 'inline',
    successMessage: t('account.signIn.succeeded'),
  });
  const action = isCodeMethod ? codeAction : passwordAction;
  const submitForm = handleSubmit(action.run);

  return (
    <AuthScreen
      title={t('account.signIn.title')}
      illustration={<AppLogo size={sizes.tile.hero} />}
      heading={t('account.signIn.heading')}
      subtitle={t('account.signIn.subtitle')}
      submitLabel={t(isCodeMethod ? 'account.signIn.requestCode' : 'account.signIn.submit')}
      onSubmit={submitForm}
      isSubmitting={action.isRunning}
      errorMessage={action.errorMessage}
    >
      <Stack gap="lg">
        <SegmentedControl
          label={t('account.signIn.method')}
          options={METHODS.map((value) => ({ value, label: t(`account.signIn.methods.${value}`) }))}
          value={method}
          onChange={(value) => setValue('method', value)}
        />
        <FormField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('account.signIn.email')}
          hint={isCodeMethod ? t('account.signIn.emailHint') : undefined}
          enterKeyHint={isCodeMethod ? 'send' : 'next'}
          onSubmitEditing={() => (isCodeMethod ? submitForm() : setFocus('password'))}
        />
        {!isCodeMethod && (
          <Stack gap="sm">
            <FormField
              isSecret
              control={control}
              name="password"
              label={t('account.signIn.password')}
              autoComplete="current-password"
              enterKeyHint="done"
              onSubmitEditing={() => submitForm()}
            />
            <Button
              isCompact
              variant="text"
              label={t('account.signIn.forgotPassword')}
              onPress={() => navigation.navigate('PasswordReset', { email: typedEmail })}
            />
            <Button
              isCompact
              variant="secondary"
              label={t('account.signUp.submit')}
              onPress={() => navigation.navigate('SignUp', { email: typedEmail })}
            />
          </Stack>
        )}
      </Stack>
    </AuthScreen>
  );
}
