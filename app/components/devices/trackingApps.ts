export const TRACKING_APPS = [
  {value: 'traccar', label: 'Traccar Client'},
  {value: 'osmand', label: 'OsmAnd'},
  {value: 'gpsLogger', label: 'GPSLogger'},
] as const;

export type TrackingApp = (typeof TRACKING_APPS)[number]['value'];

/** What to enter in each app, in the words of its own English screens. */
export const trackingSettingsOf = (
  serverUrl: string,
  secret: string,
): Record<TrackingApp, Record<string, string>> => {
  const address = `${serverUrl}/device-link/osmand`;
  const signed = `${address}?id=${secret}`;
  return {
    traccar: {
      'Device identifier': secret,
      'Server URL': address,
      'Location accuracy': 'Highest',
      'Distance (meters)': '0',
      'Interval (seconds)': '2',
      'Advanced settings: Offline buffering': 'On',
      'Advanced settings: Stop detection': 'Off',
      'Advanced settings: Fastest interval (version 9)': '2',
    },
    osmand: {
      'Web address': `${signed}&lat={0}&lon={1}&timestamp={2}&batt={11}`,
      'Tracking interval': '2 seconds',
      'Time buffer': 'The longest',
    },
    gpsLogger: {
      'Logging details: Log to custom URL': 'On',
      URL: `${signed}&lat=%LAT&lon=%LON&timestamp=%TIME&batt=%BATT`,
      'HTTP Method': 'GET',
      'Discard offline locations': 'Off',
      'Performance: Logging interval': '2',
      'Performance: Keep GPS on between fixes': 'On',
      'Performance: Log network locations': 'Off',
    },
  };
};
