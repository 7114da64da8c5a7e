export const summary = {
  perfect: 'Not one mistake!',
  good: 'Well done!',
  keepGoing: 'Every mistake teaches',
  score: '%{right} of %{answered} right',
  comeBack: 'Your misses will come back in review tomorrow.',
  allRight: 'Come back tomorrow to keep your streak.',
  cleared: {
    one: '%{count} mistake cleared',
    other: '%{count} mistakes cleared',
  },
  misses: 'Worth another look',
  practiseMisses: 'Practise the misses',
  another: 'Another set',
  reviewMore: 'Review the next batch',
};
