import type { Preview } from '../browser/preview';

export interface DevMenuProps {
  preview: Preview;
  /** Runs a control's change, then refreshes the menu and the screens. */
  applyChange: (change: () => unknown) => void;
}
