import type { DevMenuProps } from '../menu/devMenuProps';

export function CabinetMenu(_props: DevMenuProps) {
  return null;
}
