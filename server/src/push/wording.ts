import type {Language} from '@midmar/core';

interface Wording {
  roundStarted: string;
  roundEnded: string;
  batteryLow: string;
  charge: (batteryPct: number) => string;
}

export const WORDING: Record<Language, Wording> = {
  en: {
    roundStarted: 'Round started',
    roundEnded: 'Round ended',
    batteryLow: 'Low battery',
    charge: batteryPct => `${batteryPct}% left`,
  },
  ar: {
    roundStarted: 'بدأ الشوط',
    roundEnded: 'انتهى الشوط',
    batteryLow: 'البطارية منخفضة',
    charge: batteryPct => `المتبقي ${batteryPct}%`,
  },
};
