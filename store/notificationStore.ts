import { create } from 'zustand';
import type { NotificationPermission, NotificationTarget } from '@/services/reminders/notifier';

interface NotificationState {
  /** Undefined until the phone has been asked. */
  permission?: NotificationPermission;
  /** A tapped notification whose screen is not open yet. */
  pendingTarget?: NotificationTarget;
}

export const useNotificationStore = create<NotificationState>(() => ({}));
