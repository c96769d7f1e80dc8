import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canAttachEsvAnnex, canLeaveSimplifiedSystem } from '@/domain/filings/declarationFigures';
import type { DeclarationOptions, Filing } from '@/domain/filings/types';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { getDeclarationInputs, updateDeclarationOptions } from '@/services/filings/declarationInputs';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { HeadcountSheet } from './HeadcountSheet';
import { PreviousTotalsRow } from './PreviousTotalsRow';

interface Props {
  filing: Filing;
}

/** The parts of a declaration that statements cannot decide. */
export function DeclarationSettings({ filing }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { hasEmployees } = useActiveProfile();
  const [isHeadcountOpen, setIsHeadcountOpen] = useState(false);
  const { figures, options, previousOrigin } = useDataQuery(getDeclarationInputs, filing);
  const changeOptions = useAction((changes: Partial<DeclarationOptions>) =>
    updateDeclarationOptions(dependencies, filing, changes),
  );
  const { previousQuarter, previousTotals } = figures;

  const rows = [
    previousQuarter && (
      <PreviousTotalsRow
        key="previousTotals"
        quarter={previousQuarter}
        totals={previousTotals}
        origin={previousOrigin}
      />
    ),
    (hasEmployees || options.employeeCount > 0) && (
      <ListRow
        key="headcount"
        title={t('reports.settings.headcount')}
        value={String(options.employeeCount)}
        onPress={() => setIsHeadcountOpen(true)}
      />
    ),
    canLeaveSimplifiedSystem(figures) && (
      <SwitchRow
        key="leaving"
        title={t('reports.settings.leaving')}
        subtitle={t('reports.settings.leavingNote')}
        value={options.isLeavingSimplifiedSystem}
        onChange={(isLeavingSimplifiedSystem) => changeOptions.run({ isLeavingSimplifiedSystem })}
      />
    ),
    canAttachEsvAnnex(figures, options) && (
      <SwitchRow
        key="esvAnnex"
        title={t('reports.settings.esvAnnex')}
        subtitle={t('reports.settings.esvAnnexNote')}
        value={options.includesEsvAnnex}
        onChange={(includesEsvAnnex) => changeOptions.run({ includesEsvAnnex })}
      />
    ),
  ];

  return (
    <>
      {rows.some(Boolean) && <RowGroup>{rows}</RowGroup>}
      {isHeadcountOpen && (
        <HeadcountSheet
          filing={filing}
          employeeCount={options.employeeCount}
          onClose={() => setIsHeadcountOpen(false)}
        />
      )}
    </>
  );
}
