export const automation = {
  title: 'Automatic clocking',
  status: {
    clockInReady: 'Automatic clock-in is ready',
    clockOutReady: 'Automatic clock-out is ready',
    watching: { one: 'Watching 1 site until %{time}', other: 'Watching %{count} sites until %{time}' },
    whenYouLeave: 'Leaving the site clocks you out',
    locationOff: 'Location is off right now',
    backOn: 'Automatic clock-in resumes %{time}',
    off: 'Automatic clocking is off',
    manualWorks: 'You can always clock in and out by hand.',
    notLoaded: 'Connect to the internet once to load your sites and shifts.',
  },
  sections: { unmet: 'Needs your attention', met: 'All set', options: 'Options' },
  conditions: {
    locationServices: { title: 'Location services', met: 'On', unmet: 'Location is turned off on this phone.' },
    locationPermission: {
      title: 'Location permission',
      met: 'Allowed all the time',
      unmet: 'Allow location “Always”, so Arrivo can clock you in and out while the app is closed.',
    },
    preciseLocation: {
      title: 'Precise location',
      met: 'On',
      unmet: 'Turn on precise location, so Arrivo can tell when you’re on site.',
    },
    site: {
      title: 'Your sites',
      met: 'You have a site',
      unmet: 'You don’t have a site yet. A manager can assign one.',
    },
    schedule: {
      title: 'Your schedule',
      met: 'You have shifts coming up',
      unmet: 'You have no shifts in the next two weeks.',
    },
    backgroundRefresh: {
      title: 'Background refresh',
      met: 'On',
      unmet: 'Turn on background refresh, so your phone can wake Arrivo.',
    },
    notifications: {
      title: 'Notifications',
      met: 'On',
      unmet: 'You get no shift reminders, and Undo shows only in the app.',
    },
  },
  fixes: {
    requestLocation: 'Allow location',
    requestNotifications: 'Allow notifications',
    openAppSettings: 'Open Settings',
    openLocationSettings: 'Turn on location',
    requestSite: 'Request a site',
    viewShifts: 'See my shifts',
    editOwnProfile: 'Set it up',
  },
  stayReady: {
    title: 'Stay ready between shifts',
    subtitle: 'Keeps watching your sites overnight between work days, so you needn’t open Arrivo. Never on days off.',
  },
  reminders: { title: 'Shift reminders', subtitle: 'Before a shift, and if you’re not clocked in or out on time' },
  delayNote:
    'Your phone can take a few minutes to notice that you arrived or left. If a time is wrong, undo it or ask for a correction.',
};
