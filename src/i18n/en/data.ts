export const data = {
  title: 'Your data',
  help: 'It is kept on this device only.',
  close: 'OK',
  export: {
    label: 'Export choices',
    help: 'One file for your next device. It holds no tokens.',
    failed: 'Could not share the file. Free some storage and try again.',
  },
  import: {
    label: 'Import choices',
    title: 'Import these choices?',
    message:
      'Servers, repositories, saved views, mutes and stars are added to yours, and the file’s settings apply. A server that is new here will ask for its token.',
    repositories_one: '{{count}} repository',
    repositories_other: '{{count}} repositories',
    confirm: 'Import',
    done: 'Choices imported',
    refused: 'Nothing was imported',
    faults: {
      notChoices:
        'This is not a file of PR Tracker choices. Choose the one that “$t(data.export.label)” made.',
      cutOff:
        'The file is cut off, or is no longer valid JSON. Export it again.',
      newer:
        'A newer version of PR Tracker made this file. Update the app, then import it.',
      badValue:
        'A value in the file is missing or not allowed: {{where}}. Correct it, or export the file again.',
      unreadable:
        'The file could not be opened. Save it on this device and try again.',
    },
  },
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
    settings: 'Your settings and saved views are back at their defaults.',
    setting: 'Check the setting “{{name}}”, which was damaged.',
    dismissedNotes: 'Dismissed notices',
    prList: 'Filter and sorting of pull requests',
    issueList: 'Filter and sorting of issues',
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
