import type {RaceKind} from '@midmar/core';
import type {Field} from './roster.ts';

export interface DemoRound {
  name: string;
  distanceM: number;
  fields: Field[];
  /** The share of race pace asked for. Absent: all of it. */
  effort?: number;
  /** The camel that stops at two thirds of the distance. */
  pullsUp?: string;
  /** The camel whose tracker records nothing for a while. */
  hasGap?: string;
}

export interface Meeting {
  daysAgo: number;
  name: string;
  track: string;
  kind: RaceKind;
  rounds: DemoRound[];
  notes: [camel: string, rating: number, text: string][];
}

const HAQAYEQ: DemoRound = {
  name: 'Haqayeq open',
  distanceM: 4000,
  fields: ['haqayeq'],
};
const LAQAYA: DemoRound = {
  name: 'Laqaya females',
  distanceM: 5000,
  fields: ['laqaya'],
};
const SENIORS: DemoRound = {
  name: 'Thanaya and Zumool',
  distanceM: 8000,
  fields: ['seniors'],
};
const GALLOP: DemoRound = {
  name: 'Dawn gallop',
  distanceM: 2000,
  fields: ['laqaya', 'haqayeq'],
};
const TRIAL: DemoRound = {...LAQAYA, name: 'Time trial', effort: 0.98};

const training = (daysAgo: number, round: DemoRound): Meeting => ({
  daysAgo,
  name: round.name,
  track: 'Al Lisaili',
  kind: 'training',
  rounds: [round],
  notes: [],
});

/** Oldest first. */
export const SEASON: Meeting[] = [
  training(27, GALLOP),
  {
    daysAgo: 24,
    name: 'Season Opener',
    track: 'Al Marmoom',
    kind: 'race',
    rounds: [LAQAYA, HAQAYEQ, SENIORS],
    notes: [
      ['Sabha', 3, 'Slow from the gate, but still fresh at the line.'],
      ['Al Dhabi', 5, 'Led from the break and never needed asking.'],
      ['Shaheen', 4, 'Even splits all the way.'],
    ],
  },
  training(21, GALLOP),
  {
    daysAgo: 17,
    name: 'تحدي الوثبة',
    track: 'ميدان الوثبة',
    kind: 'race',
    rounds: [{...LAQAYA, hasGap: 'Al Dhabi'}, HAQAYEQ, SENIORS],
    notes: [
      ['أصايل', 4, 'انطلاقة قوية وثبات حتى خط النهاية.'],
      ['الريم', 4, 'تتحسن مع كل شوط.'],
      ['صوغان', 3, 'تراجع في الكيلومتر الأخير.'],
    ],
  },
  training(14, GALLOP),
  training(12, TRIAL),
  {
    daysAgo: 10,
    name: 'Heritage Festival',
    track: 'Al Marmoom',
    kind: 'race',
    rounds: [LAQAYA, HAQAYEQ, {...SENIORS, pullsUp: 'Mayyas'}],
    notes: [
      ['Sabha', 4, 'Much sharper at the break. Keep the dawn gallops.'],
      ['Mayyas', 2, 'Pulled up after 5 km. The vet found nothing.'],
      ['Dhabyan', 3, ''],
    ],
  },
  training(7, GALLOP),
  training(5, TRIAL),
  {
    daysAgo: 3,
    name: 'Desert Trophy',
    track: 'Al Labsa',
    kind: 'race',
    rounds: [LAQAYA, HAQAYEQ, SENIORS],
    notes: [
      ['Sabha', 5, 'Her best 5 km yet. Ready for the cup.'],
      ['Al Dhabi', 4, 'Steady as ever, but Sabha has passed her.'],
      ['Wadha', 2, 'Slower each week. Rest her and check her feed.'],
      ['Hamloul', 5, 'Won going away.'],
      ['Mayyas', 3, 'Sound again.'],
    ],
  },
  training(2, {...GALLOP, fields: ['haqayeq']}),
  // Quick run repeats the last training, and these four break from one gate.
  training(1, {...GALLOP, fields: ['laqaya']}),
];

export const TODAYS_RACE = {name: 'Marmoom Cup', track: 'Al Marmoom'};

export const TODAYS_ROUNDS: DemoRound[] = [
  {name: 'Opening sprint', distanceM: 600, fields: ['laqaya']},
  {name: 'Haqayeq dash', distanceM: 1000, fields: ['haqayeq']},
  LAQAYA,
  SENIORS,
];
