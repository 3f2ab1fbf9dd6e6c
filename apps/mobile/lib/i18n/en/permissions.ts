export const permissions = {
  title: 'Clock in by walking in',
  disclosure: 'Arrivo uses your location to clock you in and out, even when the app is closed or not in use.',
  points: {
    sites: { title: 'Only at your sites', subtitle: 'Only when you arrive or leave' },
    shifts: { title: 'Only around your shifts', subtitle: 'Never on days off or time off' },
    tracking: { title: 'No route, no tracking', subtitle: 'Your employer sees where you clocked in' },
    undo: { title: 'Always undoable', subtitle: 'A notification gives you %{minutes} min' },
  },
  continue: 'Continue',
  skip: 'I’ll clock in by hand',
};
