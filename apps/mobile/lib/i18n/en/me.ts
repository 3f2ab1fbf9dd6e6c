export const me = {
  roles: { staff: 'Staff', manager: 'Manager', admin: 'Admin' },
  sections: { work: 'Work', privacy: 'Privacy and account' },
  name: {
    edit: 'Edit name',
    label: 'Name',
    hint: 'Your managers see this next to your hours.',
    required: 'Enter your name.',
    saved: 'Name saved',
  },
  myShifts: { title: 'My shifts', subtitle: 'When and where you work next' },
  automaticClocking: { title: 'Automatic clocking', subtitle: 'Permissions and reminders' },
  myData: { title: 'My data', subtitle: 'What Arrivo collects, and your copy' },
  devices: { title: 'Signed-in devices', subtitle: 'Sign out a phone you no longer use' },
  settings: { title: 'Organization settings', subtitle: 'Pay period, time zone and rules' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Automatic clocking stops on this phone until you sign in again.',
    onShift: 'You’re still clocked in, and signing out won’t clock you out.',
    unsent: {
      one: '1 punch hasn’t been sent. It won’t count toward your hours until you sign in again on this phone.',
      other:
        '%{count} punches haven’t been sent. They won’t count toward your hours until you sign in again on this phone.',
    },
    confirm: 'Yes, sign out',
    confirmUnsent: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  version: 'Arrivo %{version}',
};
