// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import english from '../../translations/en.json';
import {memoizeByValue} from '../domain/collections';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: english}},
  // React renders every value as text.
  interpolation: {escapeValue: false},
});

const getNumberFormat = memoizeByValue(
  (maximumFractionDigits: number | undefined) =>
    new Intl.NumberFormat(i18next.language, {maximumFractionDigits}),
);

// The built-in formatter constructs and retains an Intl.NumberFormat for each interpolated value.
i18next.services.formatter?.add('number', (value, _language, options) =>
  getNumberFormat(options.maximumFractionDigits).format(value),
);
