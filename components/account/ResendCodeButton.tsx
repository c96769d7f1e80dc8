import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '@/constants/theme';
import { useCountdown } from '@/hooks/account/useCountdown';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { requestSignInCode } from '@/services/account/signIn';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Inline';

interface Props {
  email: string;
  initialDelaySeconds: number;
  onSent: () => void;
}

export function ResendCodeButton({ email, initialDelaySeconds, onSent }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { remainingSeconds, restartCountdown } = useCountdown(initialDelaySeconds);
  const resend = useAction(
    async () => {
      const { resendDelaySeconds } = await requestSignInCode(dependencies, email);
      restartCountdown(resendDelaySeconds);
      onSent();
    },
    { successMessage: t('account.code.resent') },
  );

  if (remainingSeconds === 0) {
    return (
      <Button
        isCompact
        variant="text"
        label={t('account.code.resend')}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
    );
  }
  return (
    <Inline style={styles.countdown}>
      <Icon name="clock" size="small" color="secondary" />
      <AppText color="secondary">{t('account.code.resendIn', { seconds: remainingSeconds })}</AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
