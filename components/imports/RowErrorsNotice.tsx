import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowError } from '@/domain/statements/types';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';

interface Props {
  rowErrors: RowError[];
}

const PAGE_ROW_COUNT = 50;

export function RowErrorsNotice({ rowErrors }: Props) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(0);
  const showNextPage = () => setShownCount(shownCount + PAGE_ROW_COUNT);
  const title = t('imports.rowErrors.title', { count: rowErrors.length });

  return (
    <>
      <Notice
        tone="warning"
        title={title}
        message={t('imports.warnings.unreadRows')}
        action={{ label: t('imports.rowErrors.show'), onPress: showNextPage }}
      />
      {shownCount > 0 && (
        <BottomSheet title={title} onClose={() => setShownCount(0)}>
          <RowGroup>
            {rowErrors.slice(0, shownCount).map(({ rowNumber, sheetName, cause, text }, index) => (
              <ListRow
                key={index}
                title={t('imports.rowErrors.row', { rowNumber, cause: t(`imports.rowErrors.causes.${cause}`) })}
                subtitle={sheetName ? `${t('imports.rowErrors.sheet', { sheetName })} · ${text}` : text}
              />
            ))}
          </RowGroup>
          {shownCount < rowErrors.length && (
            <Button label={t('imports.rowErrors.more')} variant="text" onPress={showNextPage} />
          )}
        </BottomSheet>
      )}
    </>
  );
}
