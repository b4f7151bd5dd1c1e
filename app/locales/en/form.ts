export default {
  title: 'Form',
  distance: 'Distance',
  best: {
    running: 'Best running time',
    elapsed: 'Best time from Start',
  },
  fallback:
    'No run at this distance shows the camel’s own break, so these times count from Start.',
  latest: 'Latest',
  lastAt: 'Last {{distance}} run',
  lastKm: 'Last km',
  runs_one: '{{count}} run',
  runs_other: '{{count}} runs',
  trend: 'Trend',
  trendHint: 'Lower is faster',
  trendLabel: 'Times over {{distance}}, from {{first}} to {{last}}',
  none: 'No runs yet. Bests and trends appear after the first finished round.',
  untimed: 'No run at this distance was finished with a clean recording.',
  oneRun: 'A trend needs a second timed run at this distance.',
  past: {
    none: 'No past races yet',
    noneBody: 'Each finished round is listed here.',
  },
  compare: {
    start: 'Compare runs',
    action: 'Compare',
    pick: 'Pick {{least}} to {{most}} to compare',
    picked: '{{picked}} of {{most}} picked',
  },
  ranking: {
    title: 'Ranking',
    open: 'Open {{name}}',
    filters: 'Filter',
    fastest: 'Fastest',
    empty: {
      title: 'No times yet',
      body: 'Finish a round, and your camels are ranked here by their best times.',
    },
    noMatch: 'No camel that matches has a time at this distance.',
    subtitle: 'Best times over {{distance}}',
    leftOut:
      'Some camels have no running time at this distance. Rank by time from Start to see them.',
  },
};
