import { createContext, type ComponentType } from 'react';
import type { IsoDate } from '@/domain/dates';

export interface DatePickerProps {
  title: string;
  date: IsoDate;
  /** Called once: with the chosen date, or with undefined when the user cancels. */
  onClose: (date?: IsoDate) => void;
}

/** The entry supplies the calendar, because the system's exists only on a phone. */
export const DatePickerContext = createContext<{ DatePicker?: ComponentType<DatePickerProps> }>({});
