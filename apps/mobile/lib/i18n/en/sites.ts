export const sites = {
  archived: 'Archived',
  radius: '%{radiusM} m radius',
  mapLabel: { one: 'Map of the site', other: 'Map of %{count} sites' },
  list: {
    search: 'Search sites',
    import: 'Import sites from a file',
    nobody: 'Nobody yet',
    memberCount: { one: '1 person', other: '%{count} people' },
  },
  empty: {
    none: { title: 'No sites yet', message: 'Add a workplace, and people are clocked in when they arrive there.' },
    search: { title: 'No site found', message: 'Try part of its name or address.' },
  },
  notFound: { title: 'This site doesn’t exist', message: 'Go back and choose one from the list.' },
  picker: { empty: 'There are no sites yet. Add one under Team, Sites.' },
  detail: { title: 'Site', archivedNotice: 'This site is archived, so nobody is clocked in here.' },
  form: { addTitle: 'Add a site', editTitle: 'Edit site', submit: 'Save site', saved: 'Site saved' },
  archive: {
    button: 'Archive site',
    title: 'Archive %{name}?',
    message:
      'Nobody will be clocked in here any more. Past hours stay, and you can restore the site with its people at any time.',
    confirm: 'Archive',
    done: 'Site archived',
  },
  restore: { button: 'Restore site', done: 'Site restored' },
  members: {
    title: 'Works here · %{total}',
    empty: { title: 'Nobody works here yet', message: 'Add people so they’re clocked in at this site.' },
    assign: {
      title: 'Add people',
      submit: { one: 'Add 1 person', other: 'Add %{count} people' },
      done: { one: '1 person added', other: '%{count} people added' },
    },
    unassign: {
      button: 'Take %{name} off this site',
      title: 'Take %{name} off %{site}?',
      message: 'They’ll no longer be clocked in here automatically. Their hours stay.',
      confirm: 'Take off site',
      done: '%{name} no longer works at %{site}',
    },
  },
};
