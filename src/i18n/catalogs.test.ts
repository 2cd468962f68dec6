import { createI18n } from './createI18n';
import { en } from './en';
import { ja } from './ja';

function listPlaceholders(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{\w+}}/g) ?? []).map(
          (name) => `${prefix}${key.replace(/_(one|other)$/, '')} ${name}`,
        )
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

afterEach(() => jest.restoreAllMocks());

it('uses the same placeholders in both languages', () => {
  expect(new Set(listPlaceholders(ja))).toEqual(new Set(listPlaceholders(en)));
});

it('chooses plural forms without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = createI18n('en');
  expect([1, 2].map((count) => t('summary.workingDays', { count }))).toEqual([
    '1 working day',
    '2 working days',
  ]);
});

it('leaves markup in an interpolated value as typed', () => {
  expect(createI18n('en').t('vehicles.delete.title', { name: '<A&B>' })).toBe('Delete <A&B>?');
});

it('does not expand a catalog reference in an interpolated value', () => {
  expect(createI18n('en').t('vehicles.delete.title', { name: '$t(common.add)' })).toBe(
    'Delete $t(common.add)?',
  );
});
