import { i18n } from '../src/config/i18n';

test.each([
  ['ja', ['0物件', '1物件', '2物件']],
  ['en', ['0 properties', '1 property', '2 properties']],
])('counts are worded in %s without Intl.PluralRules', (lng, expected) => {
  expect([0, 1, 2].map((count) => i18n.t('properties.count', { count, lng }))).toEqual(expected);
});
