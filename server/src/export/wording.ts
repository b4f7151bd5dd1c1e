import type {Language} from '@midmar/core';

const en = {
  race: 'Race',
  round: 'Round',
  date: 'Date',
  place: 'Place',
  camel: 'Camel',
  totalTime: 'Time from Start (s)',
  runningTime: 'Running time (s)',
  distance: 'Distance (m)',
  average: 'Average',
  topSpeed: 'Top speed',
  remarks: 'Remarks',
  split: (toM: number) => `Split to ${toM} m (s)`,
  kmh: 'km/h',
  ms: 'm/s',
  deletedCamel: 'deleted camel',
  didNotFinish: 'did not finish',
  no_data: 'no data',
  gap: 'measured across a gap',
  jump: 'the position jumped',
  no_fix_at_start: 'no position at Start',
};

export type ExportWording = typeof en;

export const EXPORT_WORDING: Record<Language, ExportWording> = {
  en,
  ar: {
    race: 'السباق',
    round: 'الشوط',
    date: 'التاريخ',
    place: 'المركز',
    camel: 'المطية',
    totalTime: 'التوقيت من البدء (ث)',
    runningTime: 'توقيت الركض (ث)',
    distance: 'المسافة (م)',
    average: 'المتوسط',
    topSpeed: 'أعلى سرعة',
    remarks: 'ملاحظات',
    split: toM => `المقطع حتى ${toM} م (ث)`,
    kmh: 'كم/س',
    ms: 'م/ث',
    deletedCamel: 'مطية محذوفة',
    didNotFinish: 'لم تُكمل الشوط',
    no_data: 'لا توجد بيانات',
    gap: 'انقطاع في التسجيل',
    jump: 'قفزة في الموقع',
    no_fix_at_start: 'لا موقع عند البدء',
  },
};
