export const correction = {
  title: 'Request correction',
  missingShiftTitle: 'Add a missing shift',
  proposed: 'Proposed',
  scheduled: 'Due %{times}',
  reasonHint: 'Your manager sees this with the times.',
  send: 'Send request',
  sendRemoval: 'Ask to remove entry',
  sent: 'Sent to your manager',
  newShift: 'New shift',
  prefilled: 'The times your phone recorded are filled in. Check them before you send.',
  stillClockedIn: {
    title: 'You’re still clocked in',
    message: 'Clock out first. Then you can correct or remove this entry.',
    action: 'Go to Today',
  },
  alreadyPending: {
    title: 'A correction is already waiting',
    message: 'To ask for something else, withdraw that request first.',
    action: 'View entry',
  },
  errors: {
    entryOpen: 'You’re still clocked in. Clock out first.',
    alreadyPending: 'A correction for this entry is already waiting.',
    tooManyPending: 'You have 100 corrections waiting. Ask your manager to review them first.',
  },
};
