export default {
  label: 'Map of your camels',
  nearest: 'Nearest: {{name}}, {{distance}}',
  you: 'You',
  seen: 'seen {{ago}}',
  noPosition: 'No position yet',
  noPositionBody:
    'Its device has not sent a position. Check that it is on and under open sky.',
  satellite: 'Satellite view',
  standard: 'Map view',
  showAll: 'Show all',
  here: '{{camels}} here',
  openCamel: 'Open camel',
  empty: {
    title: 'No camels on the map',
    body: 'Fit a device to a camel and it shows here.',
    action: 'Go to Devices',
  },
  route: {
    action: 'Route',
    approximate: 'straight line, approximate',
    travel: 'Way of travel',
    walk: 'Walk',
    drive: 'Drive',
    locating: 'Finding your position…',
    noSignal:
      'The phone cannot find its position. Check that location is switched on.',
  },
  access: {
    off: 'No routes without location access',
    title: 'Location access is needed',
    reason:
      'Without it the map shows only your camels, and cannot draw a route from where you are.',
  },
};
