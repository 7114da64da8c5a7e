export const exam = {
  tabs: { papers: 'Papers', results: 'Your results' },
  mocks: 'Mock papers',
  mocksNote: 'Original tasks in the exam’s shape. They need no booklet and no internet.',
  mock: 'Mock paper %{number}',
  unknownPaper: 'A removed paper',
  needsBooklet: 'Needs the booklet',
  noRecording: 'No recording',
  best: 'Best: %{percent}%',
  noResults: 'No results yet',
  noResultsHint: 'Pick a paper and finish it. Its result will wait for you here.',
  missing: 'This exam is no longer available',
  missingHint: 'Go back and pick another paper.',
  needs: {
    nothing: 'An original paper, with no listening and no task 10. All you need is your phone.',
    booklet:
      'You need the booklet, version %{version}: here you only enter your answers. Open or print it before you start.',
    bookletForSome:
      'You need the booklet, version %{version}, for %{part} of the %{whole} items. Open or print it before you start.',
    internet:
      'The recording streams from the exam board’s server. If it never plays, listening is left out of the score.',
    noRecording:
      'The app has no recording for this paper. You can answer the listening tasks, but they are left out of the score.',
  },
  rules: {
    title: 'The rules',
    time: 'You have %{minutes} minutes, and the clock runs even when you leave the app. The real exam has allowed 110 minutes since 2025.',
    onePass:
      'You go through the sections once: %{sections}. Move freely inside a section; once you close it, you cannot return.',
    plays: 'You can play the recording twice. You can pause it, but not rewind it.',
    noVerdicts: 'You see the right answers only at the end. A blank counts as wrong.',
    essayUnscored: 'The essay is left out of the score: you assess it yourself.',
    unscored:
      'The essay, the listening gaps and task 10 are left out of the score: you assess them yourself.',
  },
  start: 'Start the exam',
  abandon: {
    title: 'Abandon the running exam?',
    message: '%{paper} is still running. Its answers will be lost, and it will earn no XP.',
    button: 'Abandon and start',
  },
  sections: {
    listening: 'Listening',
    functions: 'Functions',
    reading: 'Reading',
    language: 'Language',
    writing: 'Writing',
  },
  minutesLeft: '%{minutes} min left',
  lastMinutes: 'The last %{minutes} minutes of the exam.',
  inBooklet: {
    one: 'In the booklet: version %{version}, page %{pages}',
    other: 'In the booklet: version %{version}, pages %{pages}',
  },
  previous: 'Previous question',
  close: {
    title: 'Close this section?',
    message: 'You cannot come back to it.',
    button: 'Close the section',
  },
  handIn: {
    title: 'Hand in the exam?',
    message: 'You will see your score and the answers.',
    button: 'Hand in',
  },
  notYet: 'Not yet',
  undone: {
    items: 'Not answered: %{labels}.',
    recording: 'The recording has not played, so listening will be left out of the score.',
    essay: 'The essay is blank.',
  },
  leave: {
    title: 'Leave the exam?',
    message: 'Your answers are saved and you can come back, but the clock keeps running.',
    button: 'Leave',
    stay: 'Stay',
  },
  results: {
    tabs: { score: 'Score', answers: 'Answers', essay: 'Essay' },
    score: 'Score: %{percent}%',
    timedOut: 'Time ran out, so the exam was handed in for you.',
    leftOut: {
      essay: 'The essay is left out of the score.',
      byMeaning: 'So are the items marked by meaning: compare them with the key.',
      unheard: 'Listening is not scored, because the recording never played.',
    },
    byTask: 'Score by task',
    notScored: 'not scored',
    marks: {
      blank: 'No answer: counted as wrong',
      byMeaning: 'Not scored: compare the meaning',
      unheard: 'Not scored: no recording played',
    },
    essayNote:
      'The essay is left out of the score. Check that you covered and developed all three points, or show it to your teacher.',
  },
};
