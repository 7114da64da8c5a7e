export const progress = {
  today: 'Today',
  streak: {
    title: 'Streak',
    start: 'One exercise today starts a streak.',
    keep: 'One exercise today keeps it going.',
    done: 'Today counts. See you tomorrow!',
  },
  chart: {
    title: 'The last 30 days',
    label: 'Chart of XP by day, %{total} XP in all',
    summary: {
      one: 'Earned on %{count} day.',
      other: 'Earned on %{count} days. Best day: %{best} XP.',
    },
    empty: 'Earn some XP and a bar will grow here for each day.',
  },
  calendar: {
    title: 'Learning days',
    months: 'January February March April May June July August September October November December',
    weekdays: 'Mo Tu We Th Fr Sa Su',
    back: 'Previous month',
    forward: 'Next month',
    count: {
      one: '%{count} learning day',
      other: '%{count} learning days',
    },
    noXp: 'no XP',
  },
  badges: {
    title: 'Badges',
    locked: 'Locked',
    earned: 'Earned %{date}',
  },
  widget: {
    unread: 'Tap to see your streak',
  },
};
