export const home = {
  greeting: 'Hello!',
  tagline: 'Ready to practise?',
  doneToday: 'Today counts already',
  streak: 'Streak: %{days}',
  hero: {
    exam: {
      label: 'Exam in progress',
      title: 'The clock is running',
      detail: 'Your answers so far are saved.',
      button: 'Back to the exam',
    },
    resume: {
      label: 'Unfinished set',
      detail: '%{part} of %{whole} answered',
      button: 'Resume',
    },
    review: {
      label: 'Review',
      title: {
        one: '%{count} mistake is due',
        other: '%{count} mistakes are due',
      },
      detail: 'Get one right on two days and it is cleared.',
      button: 'Review',
    },
    weak: {
      label: 'Weak spot',
      button: 'Practise it',
    },
    fresh: {
      label: 'Next up',
      detail: 'Task %{number} · a set of about ten',
    },
  },
  cardsDue: 'Flashcards due',
  mistakesDue: 'Mistakes to review',
  waiting: '%{count} more later',
  sectionsTitle: 'Practise',
  captions: {
    bank: 'By task or skill',
    papers: 'Mark a printed paper',
    flashcards: 'Words by theme',
    mistakes: 'Your open mistakes',
    listening: 'Real recordings',
    writing: 'E-mails and posts',
    exam: 'A whole paper',
    duel: 'Two on one phone',
  },
};
