import { useTranslation } from 'react-i18next';
import type { BankProvider } from '@/domain/banks/types';
import { useOpenLink } from '@/hooks/useOpenLink';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NumberedSteps } from '../ui/NumberedSteps';

interface Props {
  provider: BankProvider;
}

const SITE_HOSTS: Record<BankProvider, string> = {
  monobank: 'api.monobank.ua',
  privatbank: 'otp24.privatbank.ua',
  novapay: 'business.novapay.ua',
};

const STEP_KEYS = ['step1', 'step2', 'step3'] as const;

export function CredentialInstructions({ provider }: Props) {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <Card>
      <NumberedSteps steps={STEP_KEYS.map((key) => t(`banks.providers.${provider}.${key}`))} />
      <Button
        isCompact
        variant="tinted"
        icon="external-link"
        label={t('banks.connect.openSite')}
        onPress={() => openLink(`https://${SITE_HOSTS[provider]}/`)}
      />
    </Card>
  );
}
