import type { Language } from '@/domain/settings';

/** Each name is in its own language, so that it can be found from the other one. */
export const LANGUAGE_NAMES: Record<Language, string> = { uk: 'Українська', en: 'English' };
