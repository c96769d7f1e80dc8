// Hermes has no Intl.PluralRules, and i18next would silently pick the wrong plural form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import { uk } from './uk';

export const i18n = createInstance();

void i18n.init({
  resources: { uk: { translation: uk }, en: { translation: en } },
  lng: 'uk',
  fallbackLng: false,
  initAsync: false,
  // React Native renders text as text. Code that builds HTML escapes it with escapeHtml.
  interpolation: { escapeValue: false },
});
