import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDatePicker } from '@/components/ui/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onClose = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  const { rerender } = render(<AndroidDatePicker title="" date="2026-03-09" onClose={() => {}} />);
  rerender(<AndroidDatePicker title="" date="2026-03-09" onClose={onClose} />);
});

it('does not reopen the dialog when the form renders again', () => {
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the chosen date to the latest onClose', () => {
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2026, 2, 20));

  expect(onClose).toHaveBeenCalledWith('2026-03-20');
});
