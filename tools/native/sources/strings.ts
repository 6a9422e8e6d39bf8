import { en } from '../../../src/i18n/en';
import { zh } from '../../../src/i18n/zh';
import { jsonFile, resources } from './notice';

type Table = Record<string, string>;

const split = ({ common, summary }: typeof en | typeof zh) => {
  const { local_network: localNetwork, ...faces } = summary.native;
  return {
    faces: { app_name: common.appName, ...faces },
    info: { NSLocalNetworkUsageDescription: localNetwork },
  };
};

const androidText = (text: string) =>
  text
    .replace(/['"\\]/g, '\\$&')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;');

const androidStrings = (table: Table) =>
  resources(
    'src/i18n',
    Object.entries(table).map(
      ([name, text]) => `<string name="${name}">${androidText(text)}</string>`,
    ),
  );

const unit = (value?: string) => ({
  stringUnit: { state: 'translated', value },
});

const stringCatalog = (english: Table, chinese: Table) =>
  jsonFile({
    sourceLanguage: 'en',
    strings: Object.fromEntries(
      Object.keys(english).map(key => [
        key,
        {
          extractionState: 'manual',
          localizations: {
            en: unit(english[key]),
            'zh-Hans': unit(chinese[key]),
          },
        },
      ]),
    ),
    version: '1.0',
  });

export function strings() {
  const english = split(en);
  const chinese = split(zh);
  const res = 'android/shared/src/main/res';
  return {
    [`${res}/values/strings.xml`]: androidStrings(english.faces),
    [`${res}/values-zh/strings.xml`]: androidStrings(chinese.faces),
    'ios/Faces/Localizable.xcstrings': stringCatalog(
      english.faces,
      chinese.faces,
    ),
    'ios/PRTracker/InfoPlist.xcstrings': stringCatalog(
      english.info,
      chinese.info,
    ),
  };
}
