import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assignColumn } from '@/domain/statements/assignColumn';
import { getFilledCells } from '@/domain/statements/columnSamples';
import type { Statement } from '@/domain/statements/openStatement';
import { COLUMN_ROLES, type ColumnMapping, type ColumnRole, type Columns } from '@/domain/statements/types';
import { useFormatChoices } from '@/hooks/imports/useFormatChoices';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ChoiceRow } from './ChoiceRow';

interface Props {
  statement: Statement;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

const NO_COLUMN = -1;
const EXAMPLE_LENGTH = 60;

function listMainRoles(columns: Columns): ColumnRole[] {
  const amountRoles: ColumnRole[] = (columns.credit ?? columns.debit) === undefined ? ['amount'] : ['credit', 'debit'];
  const optionalRoles = (['description', 'direction'] as const).filter((role) => columns[role] !== undefined);
  return ['date', ...amountRoles, 'counterparty', ...optionalRoles];
}

export function ColumnsSection({ statement: { headers, sampleRows }, mapping, onChange }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const formatChoices = useFormatChoices(mapping, onChange);
  const { columns } = mapping;
  const mainRoles = listMainRoles(columns);
  const roles = isExpanded ? [...new Set([...mainRoles, ...COLUMN_ROLES])] : mainRoles;
  const options = [
    ...headers.map((header, index) => ({
      value: index,
      label: header || t('imports.columns.unnamed', { number: index + 1 }),
      description: String(getFilledCells(sampleRows, index)[0] ?? '').slice(0, EXAMPLE_LENGTH),
    })),
    { value: NO_COLUMN, label: t('imports.columns.none') },
  ];

  function getCounterpartyText(): string | undefined {
    if (columns.counterparty !== undefined) return undefined;
    if (columns.payer !== undefined) return t('imports.columns.fromParties');
    return columns.description === undefined ? undefined : t('imports.columns.fromDescription');
  }

  return (
    <Section title={t('imports.columns.title')} description={t('imports.columns.hint')}>
      <RowGroup>
        {roles.map((role) => (
          <ChoiceRow
            key={role}
            title={t(`imports.columns.roles.${role}`)}
            options={options}
            value={columns[role] ?? NO_COLUMN}
            valueText={role === 'counterparty' ? getCounterpartyText() : undefined}
            onChange={(index) => onChange(assignColumn(mapping, role, index === NO_COLUMN ? undefined : index))}
          />
        ))}
        {mapping.dateOrder && <ChoiceRow title={t('imports.formats.dateOrder.title')} {...formatChoices.dateOrder} />}
        {mapping.decimalSeparator && (
          <ChoiceRow title={t('imports.formats.decimalSeparator.title')} {...formatChoices.decimalSeparator} />
        )}
        {!isExpanded && (
          <ListRow
            title={t('imports.columns.showAll')}
            titleColor="accentText"
            actionIcon="plus"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
