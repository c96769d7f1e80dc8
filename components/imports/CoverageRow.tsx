import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '@/utils/format';
import { ListRow } from '../ui/ListRow';
import { CoverageSheet, type CoverageProps } from './CoverageSheet';

interface Props extends CoverageProps {
  /** Neither the file nor the user has stated the period. */
  isEstimated: boolean;
}

export function CoverageRow({ isEstimated, ...coverageProps }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('imports.coverage.title')}
        titleColor="muted"
        value={formatDateRange(coverageProps.coverage)}
        subtitle={isEstimated ? t('imports.coverage.proposed') : undefined}
        actionIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CoverageSheet {...coverageProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
