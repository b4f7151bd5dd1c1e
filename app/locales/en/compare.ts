export default {
  title: 'Compare',
  runs: 'Compared runs',
  chosen: '{{chosen}} of up to {{most}} runs',
  letter: {a: 'A', b: 'B', c: 'C', d: 'D'},
  lettered: '{{name}} ({{letter}})',
  add: 'Add a run',
  pick: 'Choose a run',
  pickCamel: 'Choose a camel',
  remove: 'Remove {{name}}',
  by: {running: 'By running time', elapsed: 'By time from Start'},
  explained: {
    running:
      'Running time counts from each camel’s own break, so a Start tapped early or late is taken out of the first split.',
    elapsed: 'Time from Start counts from the moment Start was tapped.',
  },
  won: '{{winner}} was {{margin}} faster than {{runnerUp}} {{span}}.',
  wonRoughly:
    '{{winner}} was about {{margin}} faster than {{runnerUp}} {{span}}.',
  level: '{{winner}} and {{runnerUp}} were level {{span}}.',
  gain: 'The biggest gain was {{gain}}, {{span}}.',
  over: 'over {{to}}',
  between: 'from {{from}} to {{to}}',
  inFirst: 'in the first {{to}}',
  inSeconds: 'seconds',
  total: 'Total',
  totalFrom: 'Total from {{from}}',
  noRunningTime: 'Not every run has a running time, so these count from Start.',
  firstSkipped:
    'The first {{split}} is not judged, because it depends on when each clock began.',
  trimmed: 'The runs differ in length, so only the splits they share count.',
  estimates:
    'A split marked ≈ crosses a gap in the recording and has no winner.',
  tooShort: 'These runs share too little distance to say which was faster.',
  tooFew: {
    title: 'It takes two runs',
    body: 'Choose two to four recorded runs, of any camels on any days, to see where the time was won.',
  },
  noRuns: {
    title: 'No runs yet',
    body: 'This camel has not been in a finished round. Go back and choose another.',
  },
};
