import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Stack } from './Stack';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({ title, message, confirmLabel, isDestructive, onConfirm, onClose }: Props) {
  const { t } = useTranslation();

  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText color="secondary">{message}</AppText>
      <Stack gap="sm">
        <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={confirmAction} />
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <DoubleTapGuard />
      </Stack>
    </BottomSheet>
  );
}
