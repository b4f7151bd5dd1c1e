import type {Api, Fix} from '@midmar/core';
import {clientOf} from '@midmar/server/testing/client';
import {v5 as uuidOf} from 'uuid';
import {reportedFixOf} from '../simulator/index.ts';
import type {SettableClock} from './clock.ts';
import type {Field, Runner} from './roster.ts';
import type {DemoRound} from './season.ts';
import type {DemoUnit} from './units.ts';

export type WornUnit = DemoUnit & {runner: Runner};

/** The demo account, as its owner's phone and its devices reach it. */
export class Stable {
  readonly worn: WornUnit[];

  constructor(
    private readonly url: string,
    private readonly ownerId: string,
    readonly api: Api,
    readonly clock: SettableClock,
    units: DemoUnit[],
  ) {
    this.worn = units.filter((unit): unit is WornUnit => !!unit.runner);
  }

  /** The same on every run, so creating a record again changes nothing. */
  idOf(...key: (string | number)[]): string {
    return uuidOf(key.join(), this.ownerId);
  }

  wornIn(fields: Field[]): WornUnit[] {
    return this.worn.filter(({runner}) => fields.includes(runner.field));
  }

  addRound(raceId: string, {name, distanceM, fields}: DemoRound) {
    return this.api.rounds.create({
      id: this.idOf(raceId, name),
      raceId,
      name,
      distanceM,
      camelIds: this.wornIn(fields).map(({runner}) => this.idOf(runner.name)),
    });
  }

  report({secret, batteryPct}: DemoUnit, fixes: Fix[]) {
    return clientOf(this.url, secret).api.deviceLink.report({
      fixes: fixes.map(reportedFixOf),
      batteryPct,
    });
  }
}
