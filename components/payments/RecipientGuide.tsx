import { useTranslation } from 'react-i18next';
import { TAX_CABINET_URL } from '@/constants/links';
import { BUDGET_CODES } from '@/domain/payments/budgetCodes';
import { parseRecipientDetails } from '@/domain/payments/parseRecipientDetails';
import type { RecipientDetails } from '@/domain/payments/types';
import type { TaxKind } from '@/domain/tax/kinds';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useOpenLink } from '@/hooks/useOpenLink';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { NumberedSteps } from '../ui/NumberedSteps';
import { Stack } from '../ui/Stack';

interface Props {
  kind: TaxKind;
  onPaste: (details: RecipientDetails) => Promise<void>;
}

/** Where to find an account in the tax cabinet, and the button that reads it from the clipboard. */
export function RecipientGuide({ kind, onPaste }: Props) {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const openLink = useOpenLink();
  const pasteDetails = useAction(async () => onPaste(parseRecipientDetails(await clipboard.readText())), {
    errorDisplay: 'inline',
  });
  const steps = [
    t('payments.form.openStep'),
    t('payments.form.findStep', { tax: t(`tax.kinds.${kind}`), budgetCode: BUDGET_CODES[kind] }),
    t('payments.form.copyStep'),
  ];

  return (
    <Card>
      <Stack>
        <NumberedSteps steps={steps} />
        {kind === 'military' && (
          <AppText variant="note" color="muted">
            {t('payments.form.levyHint')}
          </AppText>
        )}
        <Stack gap="sm">
          <Button
            isCompact
            variant="secondary"
            icon="external-link"
            label={t('payments.form.openCabinet')}
            onPress={() => openLink(TAX_CABINET_URL)}
          />
          <Button
            isCompact
            variant="tinted"
            icon="clipboard"
            label={t('payments.form.paste')}
            onPress={pasteDetails.run}
          />
        </Stack>
        {pasteDetails.errorMessage && <Notice tone="danger" message={pasteDetails.errorMessage} />}
      </Stack>
    </Card>
  );
}
