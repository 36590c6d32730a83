export const gate = {
  gate: {
    title: 'A question for a grown-up',
    answer: 'Answer',
    check: 'Check',
    wrong_one: 'Not quite. {{count}} try left.',
    wrong_other: 'Not quite. {{count}} tries left.',
    locked_one: 'Locked. Try again in {{count}} second.',
    locked_other: 'Locked. Try again in {{count}} seconds.',
  },
} as const;
