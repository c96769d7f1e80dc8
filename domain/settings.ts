import type { ReminderType } from './reminders/planReminders';

export const LANGUAGES = ['uk', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  language: Language;
  activeProfileId: string | null;
  /** Null until the user has made the onboarding choice. */
  analyticsOn: boolean | null;
  remindersOn: boolean;
  reminderTypes: Record<ReminderType, boolean>;
  appLock: boolean;
  /** Successful operations since the rating prompt was last shown. */
  successCount: number;
  ratingPromptDate: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'uk',
  activeProfileId: null,
  analyticsOn: null,
  remindersOn: true,
  reminderTypes: { start: true, minus3: true, lastDay: true },
  appLock: false,
  successCount: 0,
  ratingPromptDate: null,
};
