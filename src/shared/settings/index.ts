export * from './RepoAlertsChoice';
export * from './SettingChoice';
export * from './SettingNumber';
export * from './SettingSwitch';
