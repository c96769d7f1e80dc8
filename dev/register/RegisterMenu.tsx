import type { DevMenuProps } from '../menu/devMenuProps';

export function RegisterMenu(_props: DevMenuProps) {
  return null;
}
