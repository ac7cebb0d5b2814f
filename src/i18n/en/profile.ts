export const profile = {
  title: 'Profile',
  name: {
    edit: 'Edit name',
  },
  interests: {
    title: 'Reading interests',
    edit: 'Edit interests',
    add: 'Add interests',
    empty: 'What do you love to read about? Your family can see these.',
    label: 'New interest',
    placeholder: 'Dragons, space, poetry…',
    duplicate: 'You already have this interest.',
    tooMany: 'You can have up to {{max}} interests.',
    tooLong: 'Use {{max}} characters or fewer.',
  },
  libraryCaption: 'Library',
  settings: {
    caption: 'Settings',
    system: 'System',
    appearance: 'Appearance',
    light: 'Light',
    dark: 'Dark',
    language: 'Language',
    saveFailed: 'This setting was not saved. It lasts until you close the app.',
  },
  account: {
    caption: 'Account',
    server: 'Server: {{url}}',
  },
} as const;
