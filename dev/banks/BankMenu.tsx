import type { DevMenuProps } from '../menu/devMenuProps';

export function BankMenu(_props: DevMenuProps) {
  return null;
}
