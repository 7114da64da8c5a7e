export const mistakes = {
  empty: 'Nothing to review.',
  emptyHint: 'A wrong answer comes back here the next day.',
  toBank: 'Go to the Task bank',
  rule: 'Answer a mistake right on two separate days to clear it.',
  noneDue: 'Nothing to review. The next mistake is due on %{date}.',
  start: 'Review (%{count})',
  lastAnswer: 'Last wrong answer',
  dueToday: 'Due today',
  dueTomorrow: 'Due tomorrow',
  dueOn: 'Due %{date}',
};
