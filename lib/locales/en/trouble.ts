export const trouble = {
  crash: {
    title: 'Something went wrong',
    message: 'Sorry about that. The answers you have checked are saved.',
  },
  screen: {
    title: 'This screen did not load',
    message: 'Check that the app is still being served, then try again.',
  },
  unreadable: {
    title: 'Your progress could not be read',
    message:
      'Nothing has been changed or deleted. Try again, or restart the phone if this keeps happening.',
  },
  damaged: {
    title: 'Part of your progress is damaged',
    message:
      'Nothing has been changed or deleted. You can try again, or go on without the damaged part.',
  },
  newer: {
    title: 'Update the app',
    message:
      'Your progress was saved by a newer version. It is safe, and will open once you update.',
  },
  'open-elsewhere': {
    title: 'The app is open in another tab',
    message: 'Carry on there, or close that tab and this one will take over.',
  },
  goOn: 'Go on without it',
  goOnTitle: 'Go on without the damaged part?',
  goOnMessage:
    'Some of your progress will be missing. A copy of the damaged data stays on the phone.',
  saveFailed: 'Your progress is not being saved. Free up some space and keep the app open.',
};
