import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { markNotRequired } from '@/services/filings/notRequiredMarks';
import type { TaxReturn } from '@/services/filings/returns';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface Props {
  taxReturn: TaxReturn;
}

export function NotRequiredRow({ taxReturn }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [isConfirming, setIsConfirming] = useState(false);
  const saveMark = useAction(() => markNotRequired(dependencies, taxReturn));

  return (
    <>
      <ListRow
        leading={<IconTile icon="file-minus" />}
        title={t('reports.notRequired.action')}
        subtitle={t('reports.notRequired.note')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('reports.notRequired.action')}
          message={t('reports.notRequired.confirmMessage')}
          confirmLabel={t('reports.notRequired.confirm')}
          onConfirm={saveMark.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
