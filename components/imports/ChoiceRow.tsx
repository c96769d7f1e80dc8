import { useState } from 'react';
import { ListRow } from '../ui/ListRow';
import type { ChoiceProps } from '../ui/OptionList';
import { OptionSheet } from '../ui/OptionSheet';

interface Props<Value> extends ChoiceProps<Value> {
  title: string;
  subtitle?: string;
  /** Replaces the label of the selected option. */
  valueText?: string;
}

/** A row that shows a choice and opens its options. */
export function ChoiceRow<Value extends string | number>({ title, subtitle, valueText, ...choice }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const text = valueText ?? choice.options.find((option) => option.value === choice.value)?.label;

  return (
    <>
      <ListRow
        title={title}
        titleColor="muted"
        subtitle={subtitle}
        value={text}
        actionIcon="chevron-down"
        accessibilityLabel={`${title}: ${text}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={title} {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
