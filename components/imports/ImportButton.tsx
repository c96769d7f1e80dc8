import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportWarning } from '@/domain/statements/reviewStatement';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  warnings: ImportWarning[];
  isLoading: boolean;
  isDisabled: boolean;
  onConfirm: () => void;
}

/** These make the income wrong if they are true, so they are repeated in a confirmation. */
const CONFIRMED_WARNINGS: ImportWarning[] = ['otherOwner', 'personalAccount', 'similarRows', 'unreadRows'];

export function ImportButton({ warnings, isLoading, isDisabled, onConfirm }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const messages = warnings
    .filter((warning) => CONFIRMED_WARNINGS.includes(warning))
    .map((warning) => t(`imports.warnings.${warning}`));

  return (
    <>
      <Button
        label={t('imports.preview.submit')}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={messages.length > 0 ? () => setIsConfirming(true) : onConfirm}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('imports.preview.confirmTitle')}
          message={messages.join('\n\n')}
          confirmLabel={t('imports.preview.confirm')}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
