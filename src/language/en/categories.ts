export const categories = {
  title: 'Categories',
  add: 'Add category',
  addTitle: 'New category',
  name: 'Name',
  show: 'Show documents',
  rename: 'Rename',
  renameTitle: 'Edit category',
  deleteTitle: 'Delete “{{name}}”?',
  deleteEmpty: 'It holds no documents.',
  deleteMoves_one: 'Its {{count, number}} document moves to Other.',
  deleteMoves_other: 'Its {{count, number}} documents move to Other.',
  otherStays:
    "Other takes in the documents of a deleted category, so it can't be renamed or deleted.",
  ownReminders: 'Its own reminders',
  ownRemindersHint: 'For new documents in this category',
  remindBefore: 'Remind me before it expires',
} as const;
