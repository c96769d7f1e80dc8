import type { DevMenuProps } from '../menu/devMenuProps';

export function AccountMenu(_props: DevMenuProps) {
  return null;
}
