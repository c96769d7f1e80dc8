import { Modal } from 'react-native';
import { useLockStore } from '@/store/lockStore';
import { SheetLayout, type SheetProps } from './SheetLayout';
import { ToastHost } from './ToastHost';

/** A sheet over the current screen. It is open while it is rendered. */
export function BottomSheet(props: SheetProps) {
  // A modal has its own native window, which would otherwise lie above the lock screen and the toasts.
  const isContentHidden = useLockStore((state) => state.isContentHidden);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!isContentHidden}
      // iOS drops a modal that opens while another is still animating out, so SheetLayout animates instead.
      animationType="none"
      onRequestClose={() => props.onClose()}
    >
      <SheetLayout {...props} />
      <ToastHost />
    </Modal>
  );
}
