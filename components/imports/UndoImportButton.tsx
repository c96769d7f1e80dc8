import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDependencies } from '@/hooks/useDependencies';
import { countRowsRemovedByUndo, undoImport } from '@/services/imports/importHistory';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { formatDecimal } from '@/utils/format';

interface Props {
  importId: number;
  accessibilityLabel?: string;
  onUndone?: () => void;
}

export function UndoImportButton({ importId, accessibilityLabel, onUndone }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profile = useActiveProfile();
  // Undefined while the confirmation is closed.
  const [removedCount, setRemovedCount] = useState<number>();

  const undo = useAction(
    async () => {
      await undoImport(dependencies, profile.id, importId);
      onUndone?.();
    },
    { successMessage: t('imports.undo.done') },
  );

  return (
    <>
      <Button
        label={t('imports.undo.action')}
        accessibilityLabel={accessibilityLabel}
        variant="text"
        icon="trash-2"
        isCompact
        isLoading={undo.isRunning}
        onPress={() => setRemovedCount(countRowsRemovedByUndo(dependencies, importId))}
      />
      {removedCount !== undefined && (
        <ConfirmSheet
          title={t('imports.undo.title')}
          message={
            removedCount > 0
              ? t('imports.undo.message', { count: removedCount, formattedCount: formatDecimal(removedCount) })
              : t('imports.undo.nothingRemoved')
          }
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={undo.run}
          onClose={() => setRemovedCount(undefined)}
        />
      )}
    </>
  );
}
