import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/components/account/AuthScreen';
import { EMAIL_INPUT_PROPS } from '@/components/account/emailInputProps';
import { formatEmail } from '@/components/account/formatEmail';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { IconTile } from '@/components/ui/IconTile';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { emailFormSchema } from '@/domain/accountForms';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { sendPasswordReset } from '@/services/account/signIn';
import type { ScreenProps } from '../navigation/screenRegistry';
import type { AccountRoutes } from './routes';

type Props = ScreenProps<AccountRoutes['PasswordReset']>;

export function PasswordResetScreen({ route }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const [recipient, setRecipient] = useState<string>();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: route.params });
  const action = useAction(
    async (email: string) => {
      await sendPasswordReset(dependencies, email);
      setRecipient(email);
    },
    { errorDisplay: 'inline' },
  );
  const submitForm = handleSubmit(({ email }) => action.run(email));

  if (recipient) {
    return (
      <Screen title={t('account.reset.title')}>
        <MessageCard
          icon="mail"
          tone="success"
          title={t('account.code.heading')}
          message={t('account.reset.sent', { email: formatEmail(recipient) })}
        >
          <Button label={t('account.reset.backToSignIn')} onPress={navigation.goBack} />
        </MessageCard>
      </Screen>
    );
  }
  return (
    <AuthScreen
      title={t('account.reset.title')}
      illustration={<IconTile icon="key" size="hero" />}
      heading={t('account.signIn.forgotPassword')}
      subtitle={t('account.reset.subtitle')}
      submitLabel={t('account.reset.submit')}
      onSubmit={submitForm}
      isSubmitting={action.isRunning}
      errorMessage={action.errorMessage}
    >
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('account.signIn.email')}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
    </AuthScreen>
  );
}
