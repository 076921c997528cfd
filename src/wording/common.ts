export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  clearSearch: 'Clear search',
  delete: 'Delete',
  save: 'Save',
  start: 'Start',
  tryAgain: 'Try again',
  exercises_one: '{{count}} exercise',
  exercises_other: '{{count}} exercises',
  sets_one: '{{count}} set',
  sets_other: '{{count}} sets',
  minutes: '{{count}} min',
  seconds: '{{count}} s',
} as const;

export const shell = {
  tabs: { Coach: 'Coach', Library: 'Library', Plans: 'Plans', History: 'History', Settings: 'Settings' },
  crashTitle: 'Something went wrong',
  crashMessage: 'Your workouts, plans and chat are still stored on this device.',
} as const;
