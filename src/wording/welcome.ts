export const welcome = {
  name: 'Chalkline',
  title: 'What do you train with?',
  message: 'The coach and the library use only what you turn on. You can change it in Settings.',
  continue: 'Continue',
  checking: 'Checking the coach and videos…',
  ready: 'Coach and {{count}} videos are on this device. No account, no network.',
  noVideos: 'Exercise videos are missing',
  noVideosMessage: 'Instructions still work. Installing the app again restores the videos.',
} as const;
