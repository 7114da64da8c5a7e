export const rewards = {
  levelLabel: 'Level up',
  levelMessage: 'Your practice is adding up. Keep going!',
  badgeLabel: 'New badge',
  dismiss: 'Great!',
  badges: {
    firstExercise: {
      name: 'First exercise',
      criterion: 'Answer your first exercise.',
    },
    streak7: {
      name: 'A whole week',
      criterion: 'Learn 7 days in a row.',
    },
    streak30: {
      name: 'A whole month',
      criterion: 'Learn 30 days in a row.',
    },
    streak100: {
      name: 'A hundred days',
      criterion: 'Learn 100 days in a row.',
    },
    perfectSection: {
      name: 'Flawless section',
      criterion: 'Score 100% on an exam section.',
    },
    exam80: {
      name: 'Ready for May',
      criterion: 'Score at least 80% in an exam.',
    },
    cards100: {
      name: 'Word collector',
      criterion: 'Get 100 cards into box 5.',
    },
    mistakes20: {
      name: 'Lesson learnt',
      criterion: 'Clear 20 mistakes.',
    },
  },
};
