import { useTranslation } from 'react-i18next';
import { TAX_CABINET_URL } from '@/constants/links';
import { useOpenLink } from '@/hooks/useOpenLink';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NumberedSteps } from '../ui/NumberedSteps';
import { Section } from '../ui/Section';

export function RegistrationSteps() {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <Section title={t('register.setup.stepsTitle')}>
      <Card>
        <NumberedSteps
          steps={[t('register.setup.pointStep'), t('register.setup.registerStep'), t('register.setup.cashierStep')]}
        />
        <Button
          isCompact
          variant="tinted"
          icon="external-link"
          label={t('register.setup.openCabinet')}
          onPress={() => openLink(TAX_CABINET_URL)}
        />
      </Card>
    </Section>
  );
}
