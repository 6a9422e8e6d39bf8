import { en } from '../../src/i18n/en';
import { zh } from '../../src/i18n/zh';

function flatten(table, prefix = ''): [string, string][] {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

function placeholders(table) {
  return Object.fromEntries(
    flatten(table)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

test('Chinese has every English string, with the same placeholders', () => {
  expect(placeholders(zh)).toEqual(placeholders(en));
});

describe('on an engine with no plural rules', () => {
  const { PluralRules } = Intl;
  let t, setLanguage, moment;

  beforeEach(() => {
    jest.resetModules();
    delete Intl.PluralRules;
    ({ t, setLanguage } = require('../../src/i18n'));
    moment = require('moment');
  });
  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  test('each language picks its own plural form', () => {
    const forms = { defaultValue_one: 'one', defaultValue_other: 'other' };
    const picks = () =>
      [0, 1, 2].map(count => t('sample', { count, ...forms }));
    expect(picks()).toEqual(['other', 'one', 'other']);
    setLanguage('zh');
    expect(picks()).toEqual(['other', 'other', 'other']);
  });

  test('strings and dates start in English and switch together', () => {
    const sample = () => [
      t('common.back'),
      moment.duration(-2, 'hours').humanize(true),
    ];
    expect(sample()).toEqual(['Back', '2 hours ago']);
    setLanguage('zh');
    expect(sample()).toEqual(['返回', '2 小时前']);
  });

  test("other people's text stays as they wrote it", () => {
    const title = '<b> & $t(common.back) {{who}}';
    expect(t('sample', { defaultValue: '{{title}}', title, who: 'me' })).toBe(
      title,
    );
  });

  test('a placeholder inside a value is not filled in place of the real one', () => {
    const values = {
      defaultValue: '{{title}} by {{who}}',
      title: 'Escape {{who}}',
      who: 'me',
    };
    expect(t('sample', values)).toBe('Escape {{who}} by me');
  });
});
