import { screen } from '@testing-library/react-native';
import { pressControl } from './screens';

export const getHero = () => screen.getByTestId('hero');

/** The row of the period card; the checklist above it can hold the same obligation. */
export const getPeriodRow = (obligationId) => screen.getAllByTestId(obligationId).at(-1);

export async function chooseQuarter(name) {
  await pressControl(/^Період:/);
  await pressControl(name, 'radio');
}
