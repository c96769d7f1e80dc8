import { create } from 'zustand';

interface LockState {
  /** True while the lock screen or the app switcher cover is shown. */
  isContentHidden: boolean;
}

export const useLockStore = create<LockState>(() => ({ isContentHidden: false }));
