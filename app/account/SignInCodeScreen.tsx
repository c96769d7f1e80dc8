import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/components/account/AuthScreen';
import { CodeInput } from '@/components/account/CodeInput';
import { formatEmail } from '@/components/account/formatEmail';
import { ResendCodeButton } from '@/components/account/ResendCodeButton';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Stack } from '@/components/ui/Stack';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/account/contract';
import { hasErrorCode } from '@/domain/errors';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { signInWithCode } from '@/services/account/signIn';
import type { ScreenProps } from '../navigation/screenRegistry';
import type { AccountRoutes } from './routes';

type Props = ScreenProps<AccountRoutes['SignInCode']>;

export function SignInCodeScreen({ route }: Props) {
  const { email, resendDelaySeconds } = route.params;
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [code, setCode] = useState('');
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  const signIn = useAction((enteredCode: string) => signInWithCode(dependencies, email, enteredCode), {
    errorDisplay: 'inline',
    successMessage: t('account.signIn.succeeded'),
  });

  function changeCode(newCode: string) {
    setCode(newCode);
    // A digit typed into a full field changes nothing and must not use up an attempt.
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) void signIn.run(newCode);
  }

  return (
    <AuthScreen
      title={t('account.signIn.title')}
      illustration={<IconTile icon="mail" size="hero" />}
      heading={t('account.code.heading')}
      subtitle={t('account.code.subtitle', { email: formatEmail(email), minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      submitLabel={t('account.signIn.submit')}
      onSubmit={() => signIn.run(code)}
      isSubmitting={signIn.isRunning}
      isSubmitDisabled={!isComplete}
      errorMessage={isComplete ? signIn.errorMessage : undefined}
    >
      <CodeInput
        label={t('account.code.label')}
        code={code}
        isInvalid={isComplete && hasErrorCode(signIn.error, 'account.errors.wrongCode', 'account.errors.expiredCode')}
        onChange={changeCode}
      />
      <Stack gap="xs">
        <ResendCodeButton email={email} initialDelaySeconds={resendDelaySeconds} onSent={() => setCode('')} />
        <AppText variant="note" color="muted" align="center">
          {t('account.code.spamHint')}
        </AppText>
      </Stack>
    </AuthScreen>
  );
}
