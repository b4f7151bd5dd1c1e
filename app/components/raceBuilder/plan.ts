import {roundPlanSchema, USUAL_DISTANCE_M} from '@midmar/core';
import type {Control} from 'react-hook-form';
import type {input, output} from 'zod';

export const planSchema = roundPlanSchema.omit({order: true});

/** A round's name, distance and camels. */
type Plan = output<typeof planSchema>;
export type PlanControl = Control<input<typeof planSchema>, unknown, Plan>;

const SPRINT_M = 1000;

export const DISTANCE_PRESETS_M = [
  ...new Set([SPRINT_M, ...Object.values(USUAL_DISTANCE_M)]),
];
