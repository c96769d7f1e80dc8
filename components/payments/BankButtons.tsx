import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { buildAppLink, PAYMENT_APPS, type PaymentApp, type PaymentOrder } from '@/domain/payments/nbuQr';
import { useOrderFields } from '@/hooks/payments/useOrderFields';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Inline } from '../ui/Inline';
import { Notice } from '../ui/Notice';

interface Props {
  order: PaymentOrder;
}

export function BankButtons({ order }: Props) {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const { copyAllFields } = useOrderFields(order);
  const [result, setResult] = useState<'opened' | 'notOpened'>();
  const openApp = useAction(async (app: PaymentApp) =>
    setResult((await links.openUrl(buildAppLink(order, app))) ? 'opened' : 'notOpened'),
  );

  return (
    <>
      {result ? (
        // Without the bank's app the link opens in a browser and reports success, so both results offer the fallback.
        <Notice
          tone={result === 'opened' ? 'neutral' : 'warning'}
          message={t(`payments.pay.${result}`)}
          action={{ label: t(`payments.pay.${result}Action`), onPress: copyAllFields }}
        />
      ) : (
        <AppText variant="note" color="muted" align="center">
          {t('payments.pay.verify')}
        </AppText>
      )}
      <Inline>
        {PAYMENT_APPS.map((app) => (
          <Button
            key={app}
            icon="external-link"
            label={t(`payments.apps.${app}`)}
            accessibilityLabel={t('payments.pay.payIn', { app: t(`payments.apps.${app}`) })}
            onPress={() => openApp.run(app)}
            style={styles.button}
          />
        ))}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
