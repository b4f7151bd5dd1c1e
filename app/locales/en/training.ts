export default {
  name: 'Training {{time}}',
  quickRun: {
    title: 'Quick run',
    subtitle: 'A training round, live at once',
    start: 'Start run',
  },
  found: {
    title: 'Found runs',
    about: 'Recorded outside any round',
    none: 'No unsaved runs in the last {{span}}. If you forget Start, the run shows here.',
    run: '{{day}} {{time}}, {{distance}}, {{speed}}',
    saveRun: 'Save the run of {{day}} {{time}}',
    brokeWith: 'Broke with {{names}}',
    saveTogether: 'Save together as one round',
    showAll: 'Show all {{total}}',
  },
};
