import { settingsTable } from '../../src/core/model/settings';
import { damageText } from '../../src/features/settings/damageText';

const textFor = subject => damageText({ choice: 'setting', subject }, []);

test('a damaged setting is named as the screens name it', () => {
  expect(textFor('alertMention')).toContain('“Mention”');
  for (const key of Object.keys(settingsTable))
    expect(textFor(key)).toMatch(/“[A-Z][^.”]+”/);
});
