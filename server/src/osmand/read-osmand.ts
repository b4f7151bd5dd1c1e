import {foldTyping, type DeviceReport} from '@midmar/core';
import * as z from 'zod';
import {secretAsIssued} from '../devices/codes.ts';

/** As seconds this is the year 5138, and as milliseconds 1973. */
const SMALLEST_EPOCH_MS = 1e11;
const DATE_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(?:Z|([ +-])(\d\d):?(\d\d)?)?$/;

// These apps resend a refused request for ever, so no field here can fail: an unusable one is absent.
const text = z
  .union([z.string(), z.number()])
  .transform(value => foldTyping(String(value)) || undefined)
  .optional()
  .catch(undefined);

/** A parameter that is given twice counts as its last value. */
const parameter = z.preprocess(
  value => (Array.isArray(value) ? (value.at(-1) as unknown) : value),
  text,
);

export const osmAndParametersSchema = z.compile(
  z
    .object({
      id: parameter,
      deviceid: parameter,
      timestamp: parameter,
      lat: parameter,
      lon: parameter,
      location: parameter,
      valid: parameter,
      batt: parameter,
    })
    .partial(),
);

const fieldsOf = <T extends z.ZodRawShape>(shape: T) =>
  z.object(shape).optional().catch(undefined);

const jsonSchema = fieldsOf({
  device_id: text,
  location: fieldsOf({
    timestamp: text,
    coords: fieldsOf({latitude: text, longitude: text, speed: text}),
    battery: fieldsOf({level: text}),
  }),
});

/** A time without a zone is UTC. An unescaped plus sign arrives as a space. */
const epochMsOf = (timestamp: string): number => {
  const parts = DATE_TIME.exec(timestamp);
  if (parts) {
    const [, day = '', time = '', sign, hours = '00', minutes = '00'] = parts;
    return Date.parse(
      `${day}T${time}${sign === '-' ? '-' : '+'}${hours}:${minutes}`,
    );
  }
  const epoch = Number(timestamp);
  return epoch < SMALLEST_EPOCH_MS ? Math.round(epoch * 1000) : epoch;
};

const isUnknown = (value?: string) =>
  value === undefined || Number(value) === -1;

const fixesOf = (now: number, timestamp = '-1', lat?: string, lon?: string) =>
  isUnknown(lat) && isUnknown(lon)
    ? []
    : [
        {
          t: new Date(
            isUnknown(timestamp) ? now : epochMsOf(timestamp),
          ).toJSON(),
          lat: Number(lat),
          lng: Number(lon),
        },
      ];

const asBatteryPct = (pct: number) =>
  pct >= 0 && pct <= 100 ? Math.round(pct) : null;

/**
 * Reads a request of the OsmAnd protocol, in its query, form or JSON form, as a
 * device's report. The `speed` parameter is ignored: some apps send knots and others m/s.
 */
export const readOsmAnd = (
  query: object,
  body: unknown,
  now: number,
): {secret: string; report: DeviceReport} => {
  const {device_id, location} = jsonSchema.parse(body) ?? {};
  const given = osmAndParametersSchema.parse(
    typeof body === 'object' ? {...query, ...body} : query,
  );
  const secret = secretAsIssued(given.id ?? given.deviceid ?? device_id ?? '');
  if (location) {
    const {timestamp, coords, battery} = location;
    const fixes = fixesOf(
      now,
      timestamp,
      coords?.latitude,
      coords?.longitude,
    ).map(fix => ({...fix, speedMs: Number(coords?.speed)}));
    const batteryPct = asBatteryPct(Number(battery?.level) * 100);
    return {secret, report: {fixes, batteryPct, acks: []}};
  }
  const [lat = given.lat, lon = given.lon] =
    given.location?.split(',').map(part => text.parse(part)) ?? [];
  const hasFix = !/^(0|false)$/i.test(given.valid ?? '');
  const fixes = hasFix ? fixesOf(now, given.timestamp, lat, lon) : [];
  // Exactly 1 is read as 1%: each app that sends `batt` sends a percentage.
  const batt = Number(given.batt);
  const batteryPct = asBatteryPct(batt < 1 ? batt * 100 : batt);
  return {secret, report: {fixes, batteryPct, acks: []}};
};
