export const settings = {
  reminder: {
    section: 'Reminder',
    title: 'Daily reminder',
    description: 'One notification a day, at the time you choose.',
    time: 'Time',
    hourEarlier: 'An hour earlier',
    hourLater: 'An hour later',
    minutesEarlier: 'Five minutes earlier',
    minutesLater: 'Five minutes later',
    denied:
      'The reminder is off because this app is not allowed to show notifications. Allow them in the phone’s settings, then switch it on again.',
    openSettings: 'Open the phone’s settings',
    failed: 'The phone could not set the reminder. Switch it on to try again.',
    web: 'Reminders work only in the phone app, not in a browser.',
    notification: {
      title: 'Time for some English',
      body: 'A few minutes of practice today will count on exam day.',
    },
  },
  language: {
    section: 'Language',
    device: 'Device',
    note: 'Explanations and translations are always in Polish.',
  },
  reset: {
    button: 'Reset progress',
    title: 'Reset all progress?',
    message:
      'This deletes your XP, streak, badges, mistakes, flashcard boxes, essays, exams, saved recordings and settings. It cannot be undone.',
    confirm: 'Delete everything',
  },
  version: 'Version %{version}',
  about: {
    title: 'About',
    caption: 'Content, privacy and licences',
    purpose: 'Free practice for the Polish eighth-grade English exam.',
    unofficial:
      'This app is not made or endorsed by CKE, the Central Examination Board that sets the exam.',
    contentTitle: 'Who wrote the exercises',
    content:
      'The %{count} original exercises, the explanations, the flashcards and the original writing topics were written and checked by an AI model. No teacher has reviewed them yet. If an answer looks wrong, ask yours.',
    papersTitle: 'Official papers in this build',
    papers:
      'An item whose wording is not in the app is an answer sheet: you read it in CKE’s booklet, and the app marks your answer.',
    keysOnly: 'Version %{version} · answer sheet only, %{items}',
    wording: 'Version %{version} · wording of %{part} of %{whole} items',
    privacyTitle: 'Privacy',
    privacy:
      'No account, ads or tracking. Your progress stays on this device and is not backed up. The app goes online only to fetch listening recordings from CKE’s server. Links to booklets open in your browser.',
    creditsTitle: 'Credits',
    credits:
      'The official papers, keys and recordings are the work of Centralna Komisja Egzaminacyjna. The keys come through public transcriptions on GitHub: tomekpilat/egzamin-io (2019–2024) and xayyam1980/-semka (2025–2026). They have not been compared with CKE’s own files.',
    licencesTitle: 'Font licences',
  },
};
