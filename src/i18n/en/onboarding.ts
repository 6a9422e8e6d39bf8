export const onboarding = {
  title: 'Quick start',
  pitch: 'Know which pull requests and issues need you, as soon as they do.',
  steps: {
    server: 'Choose your server',
    create: 'Get a personal access token',
    paste: 'Paste it here',
  },
  connect: 'Connect',
  privacy:
    'Your token stays on this device and is sent only to your server. Nothing is collected.',
} as const;
