import type {HardwareType, Sex} from '@midmar/core';

export interface DemoDevice {
  type: HardwareType;
  batteryPct: number;
  /** Its battery runs low during its first round. */
  wornOut?: boolean;
  /** It stays at the camp, switched off. */
  offline?: boolean;
}

export interface DemoCamel {
  name: string;
  sex: Sex;
  age: number;
  breed: string;
  /** The colour of its portrait. Absent: it has no picture. */
  coat?: string;
}

/** The camels that train and race together. */
export type Field = 'laqaya' | 'haqayeq' | 'seniors';

export interface Runner extends DemoCamel {
  field: Field;
  device: DemoDevice;
  /** Today, over 5 km. */
  paceKmh: number;
  /** How much faster it has been getting each week. */
  gainKmh: number;
}

export const RUNNERS: Runner[] = [
  {
    name: 'Sabha',
    sex: 'female',
    age: 3,
    breed: 'Omani, golden',
    coat: '#8A4B1F',
    field: 'laqaya',
    device: {type: 'trackerBPlus', batteryPct: 86},
    paceKmh: 41,
    gainKmh: 0.6,
  },
  {
    name: 'Al Dhabi',
    sex: 'female',
    age: 3,
    breed: 'Mahaliya, fawn',
    coat: '#A86B32',
    field: 'laqaya',
    device: {type: 'robot', batteryPct: 71},
    paceKmh: 39.8,
    gainKmh: 0.05,
  },
  {
    name: 'Wadha',
    sex: 'female',
    age: 3,
    breed: 'Mahaliya, white',
    coat: '#FBF1DC',
    field: 'laqaya',
    device: {type: 'trackerB', batteryPct: 16},
    paceKmh: 37.2,
    gainKmh: -0.4,
  },
  {
    name: 'أصايل',
    sex: 'female',
    age: 3,
    breed: 'عمانية، حمراء',
    coat: '#7A3418',
    field: 'laqaya',
    device: {type: 'trackerBPlus', batteryPct: 38, wornOut: true},
    paceKmh: 38.7,
    gainKmh: 0.25,
  },
  {
    name: 'Hamloul',
    sex: 'male',
    age: 2,
    breed: 'Omani, red',
    coat: '#8F4520',
    field: 'haqayeq',
    device: {type: 'trackerBPlus', batteryPct: 88},
    paceKmh: 39,
    gainKmh: 0.45,
  },
  {
    name: 'الريم',
    sex: 'female',
    age: 2,
    breed: 'محلية، شقراء',
    coat: '#9C6230',
    field: 'haqayeq',
    device: {type: 'robot', batteryPct: 97},
    paceKmh: 38.5,
    gainKmh: 0.15,
  },
  {
    name: 'Dhabyan',
    sex: 'male',
    age: 2,
    breed: 'Sudani, sand',
    field: 'haqayeq',
    device: {type: 'trackerB', batteryPct: 59},
    paceKmh: 37.3,
    gainKmh: 0.2,
  },
  {
    name: 'Shaheen',
    sex: 'male',
    age: 5,
    breed: 'Mahaliya, dark brown',
    coat: '#43281A',
    field: 'seniors',
    device: {type: 'robot', batteryPct: 64},
    paceKmh: 39.6,
    gainKmh: 0.2,
  },
  {
    name: 'Mayyas',
    sex: 'male',
    age: 6,
    breed: 'Omani, brown',
    coat: '#64391D',
    field: 'seniors',
    device: {type: 'trackerB', batteryPct: 78},
    paceKmh: 38.3,
    gainKmh: -0.2,
  },
  {
    name: 'صوغان',
    sex: 'male',
    age: 7,
    breed: 'محلي، أصفر',
    field: 'seniors',
    device: {type: 'trackerB', batteryPct: 42, offline: true},
    paceKmh: 38,
    gainKmh: 0,
  },
];

/** They wear no device. */
export const RESTING: DemoCamel[] = [
  {
    name: 'مياسة',
    sex: 'female',
    age: 4,
    breed: 'عمانية، صفراء',
    coat: '#96592A',
  },
  {name: 'Nadra', sex: 'female', age: 1, breed: 'Mahaliya, fawn'},
  {name: 'Samha', sex: 'female', age: 8, breed: 'Omani, red'},
];

export const SPARES: DemoDevice[] = [
  {type: 'trackerB', batteryPct: 100},
  {type: 'trackerBPlus', batteryPct: 100},
  {type: 'robot', batteryPct: 100},
];
