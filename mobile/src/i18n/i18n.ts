import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof strings };
  }
}

/** For code outside components; components use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // Without Intl.PluralRules, as on Hermes, i18next picks between `_one` and `_other` by the English rule.
  lng: 'en',
  resources: { en: { translation: strings } },
  initAsync: false,
  // React shows text as text, and a name that looks like a placeholder is left alone.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
