export const data = {
  title: 'Your data',
  help: 'It is kept on this device only.',
  reset: {
    label: 'Reset PR Tracker',
    title: 'Reset PR Tracker?',
    message:
      'All servers, tokens, read marks, mutes, snoozes, stars, saved views and settings are removed from this device. Nothing changes on GitHub. This cannot be undone.',
    confirm: 'Remove everything',
  },
  damage: {
    title: 'Some saved choices could not be read',
    message: 'Everything else is as you left it.',
    close: 'OK',
    settings: 'Your settings and saved views are back at their defaults.',
    setting: 'Check your settings under {{page}}: “{{name}}” was damaged.',
    privateServers:
      '“$t(alerts.privacy.title)” is now on for every server, to be safe. Change it in Settings, under $t(settings.pages.Notifications).',
    savedView: 'The saved view “{{name}}” is lost.',
    unnamedView: 'A saved view is lost.',
    server: 'A server is lost, with your choices on it. Add it again.',
    repository:
      'Check what {{name}} shows and alerts for, under $t(settings.pages.Repositories).',
    marks: 'Some read marks, mutes, snoozes or stars in {{name}} are lost.',
    alerts: 'Alerts that were waiting in {{name}} are lost.',
    lastChange:
      'Your last change to many items or repositories may have been saved only in part. Make it again.',
    unnamedRepository: 'a repository',
  },
} as const;
