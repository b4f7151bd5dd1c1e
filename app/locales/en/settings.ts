export default {
  language: 'Language',
  speedUnit: 'Speed unit',
  notifications: {
    title: 'Notifications',
    notifyRoundStart: 'When a round starts',
    notifyRoundEnd: 'When a round ends',
    notifyLowBattery: 'When a battery runs low',
    ask: 'Know when a round starts',
    askReason:
      'Midmar needs your permission to show notifications on this phone.',
    off: 'Notifications are off',
    offReason:
      'This phone does not let Midmar show notifications, so you will not be told when a round starts or ends.',
    reach:
      'Notifications arrive at once while Midmar is open, or on an Android phone that is already following a live round. A locked iPhone or a closed app gets them when you next open it.',
  },
  account: 'Account',
  version: 'Midmar {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: 'Your records stay on the server and are taken off this phone.',
    losing_one:
      '{{count}} change has not reached the server. Signing out now loses it.',
    losing_other:
      '{{count}} changes have not reached the server. Signing out now loses them.',
    anyway: 'Sign out and lose changes',
  },
};
