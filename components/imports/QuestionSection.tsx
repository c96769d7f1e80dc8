import { useTranslation } from 'react-i18next';
import type { ImportQuestion } from '@/domain/statements/reviewStatement';
import type { ColumnMapping } from '@/domain/statements/types';
import { useFormatChoices } from '@/hooks/imports/useFormatChoices';
import { OptionList } from '../ui/OptionList';
import { Section } from '../ui/Section';

interface Props {
  question: ImportQuestion;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

/** The currency row of the preview offers the rarer ones. */
const CURRENCY_OPTIONS = ['UAH', 'USD', 'EUR'].map((currency) => ({ value: currency, label: currency }));

export function QuestionSection({ question: { cause, text }, mapping, onChange }: Props) {
  const { t } = useTranslation();
  const formatChoices = useFormatChoices(mapping, onChange);

  return (
    <Section title={t(`imports.questions.${cause}`, { text })}>
      {cause === 'ambiguousDate' && <OptionList {...formatChoices.dateOrder} />}
      {cause === 'ambiguousAmount' && <OptionList {...formatChoices.decimalSeparator} />}
      {cause === 'unknownCurrency' && (
        <OptionList
          options={CURRENCY_OPTIONS}
          value={mapping.currency}
          onChange={(currency) => onChange({ ...mapping, currency })}
        />
      )}
    </Section>
  );
}
