export const maintenance = {
  title: 'Check vault',
  intro: {
    title: 'Check every page',
    message: 'The vault reads all that it holds, and names whatever is damaged.',
  },
  start: 'Start the check',
  again: 'Check again',
  checking: 'Checking',
  whole: {
    title: 'Nothing is damaged',
    message_one: '{{count, number}} page was read.',
    message_other: '{{count, number}} pages were read.',
  },
  damaged: {
    title_one: '{{count, number}} document is damaged',
    title_other: '{{count, number}} documents are damaged',
    message: 'A backup can mend this. Only what is damaged is taken from it.',
    notInBackup: "That backup doesn't hold what is listed here. Try another one.",
    list: 'Damaged documents',
    page: 'Page {{number}}',
    earlierPage: 'A page of an earlier version',
    unreadable_one: "{{count, number}} document that can't be read at all",
    unreadable_other: "{{count, number}} documents that can't be read at all",
    more_one: 'And {{count, number}} more',
    more_other: 'And {{count, number}} more',
  },
  mend: 'Mend from a backup',
} as const;
