import { getLanguage, getText, selectLanguage } from '.';
import { en } from './en';
import { es } from './es';

/** Returns each key path with the sorted placeholders of its text. */
function listPlaceholders(node: object, prefix = ''): [string, string[]][] {
  return Object.entries(node).flatMap(([key, value]): [string, string[]][] =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/%\{\w+\}/g))].filter((name) => name !== '%{count}').sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

afterEach(() => selectLanguage([]));

test('both catalogs hold the same keys and placeholders', () => {
  expect(Object.fromEntries(listPlaceholders(es))).toEqual(Object.fromEntries(listPlaceholders(en)));
});

test("selects the first of the phone's languages that has a catalog", () => {
  selectLanguage(['fr-FR', 'es-MX', 'en-US']);

  expect(getText('ui.tabs.today')).toBe('Hoy');
});

test('falls back to English', () => {
  selectLanguage(['fr-FR']);

  expect(getLanguage()).toBe('en');
});

test('inserts a value that looks like a replacement pattern unchanged', () => {
  expect(getText('ui.time.zoneNote', { city: "$& $' A" })).toBe("$& $' A time");
});
