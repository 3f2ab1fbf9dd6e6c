export const clock = {
  channelName: 'Clock-ins and reminders',
  unknownSite: 'your site',
  actions: { undo: 'Undo', clockIn: 'Clock in', turnOn: 'Turn on', review: 'Review' },
  clockedIn: { title: 'Clocked in at %{site} %{time}', body: 'Not working? You can undo this until %{time}.' },
  clockedOut: {
    title: 'Clocked out of %{site} %{time}',
    body: 'Still working? You can undo this until %{time}.',
    late: 'That’s well after your shift ended. Tap to tell us when you really finished.',
    duringBreak:
      'You left during your break. Come back by %{time} to be clocked in again. After that, clock in by hand.',
    duringBreakAfterShift: 'You left during your break. Clock in by hand when you’re back.',
  },
  arrivalOffer: { title: 'Are you at %{site}?', body: 'We couldn’t confirm where you are. Clock in from %{time}?' },
  missingShift: {
    title: 'Did you work without clocking in?',
    body: 'You were at %{site}: %{start} to %{end}. Tap to add that shift.',
    bodyWithoutEnd: 'You arrived at %{site}: %{start}. Tap to add that shift.',
  },
  paidBreak: {
    title: 'Your break may be paid',
    body: 'You were clocked out when you left, and came back in time for a paid break. Tap to ask for those minutes.',
  },
  failedPunch: { title: 'A punch wasn’t recorded', body: 'Tap to check your hours and ask for a correction.' },
  lostPunches: {
    title: 'Please check your hours',
    body: 'Arrivo’s data on this phone was damaged. Punches that weren’t sent yet may be missing.',
  },
  turnOnReminder: { title: 'Your shift starts at %{time}', body: 'Tap to turn on automatic clock-in.' },
  clockInReminder: { title: 'You’re not clocked in', body: 'Your shift started at %{time}. Are you at work?' },
  clockOutReminder: { title: 'You’re still clocked in', body: 'Your shift ended at %{time}. Tap if you’ve finished.' },
  signedOut: { title: 'You’ve been signed out', body: 'Automatic clock-in is off until you sign in again.' },
  errors: {
    notSaved: 'That wasn’t saved on this phone. Try again.',
    queueFull: 'This phone can’t hold more unsent punches. Connect to the internet and try again.',
  },
};
