import type { Language } from '@/domain/settings';

export interface DeveloperNotice {
  url: string;
  title: Record<Language, string>;
  description: Record<Language, string>;
}

/** The developer's own other apps, listed in Settings. */
export const DEVELOPER_NOTICES: DeveloperNotice[] = [];
