import { BottomSheet } from './BottomSheet';
import { OptionList, type ChoiceProps } from './OptionList';

interface Props<Value> extends ChoiceProps<Value> {
  title: string;
  onClose: () => void;
}

export function OptionSheet<Value extends string | number>({ title, options, value, onChange, onClose }: Props<Value>) {
  function selectOption(selectedValue: Value) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <OptionList options={options} value={value} onChange={selectOption} />
    </BottomSheet>
  );
}
