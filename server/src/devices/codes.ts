import {randomBytes, randomInt} from 'node:crypto';
import {foldCode, type DeviceType} from '@midmar/core';

/** Without 0 O Q, 1 I L, 2 Z, 5 S, 8 B, G, U and V, which are taken for one another: 4.39 bits a character. */
const LEGIBLE = '34679ACDEFHJKMNPRTWXY';
const SERIAL_LENGTH = 14;
const PHONE_SECRET_LENGTH = 16;

const legibleCode = (length: number) =>
  Array.from({length}, () => LEGIBLE[randomInt(LEGIBLE.length)]).join('');

export const newSerial = (): string => legibleCode(SERIAL_LENGTH);

/** A phone's secret is typed by hand into a tracking app. */
export const newSecret = (type: DeviceType): string =>
  type === 'phone'
    ? legibleCode(PHONE_SECRET_LENGTH).toLowerCase()
    : randomBytes(24).toString('hex');

/** Undoes the capitals, spaces, dashes and Arabic digits that typing adds to a secret. */
export const secretAsIssued = (typed: string): string =>
  foldCode(typed).toLowerCase();
