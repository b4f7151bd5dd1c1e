import type {Credentials, SignedIn} from '@midmar/core';
import {clientOf} from '@midmar/server/testing/client';
import type {DataSource} from 'typeorm';
import type {SettableClock} from './clock.ts';
import {lastDawn} from './days.ts';
import {hasWholeHistory, playHistory} from './history.ts';
import {unless} from './refusals.ts';
import {Stable} from './stable.ts';
import {prepareToday} from './today.ts';
import {stockUnits} from './units.ts';

export interface DemoServer {
  url: string;
  database: DataSource;
  /** The clock that the server was handed. */
  clock: SettableClock;
}

/**
 * Makes the demo stable through the API and the device link, or brings it up to today.
 * `loginWorks` is false if the account has another password by now; it is then left alone.
 */
export const seedDemoStable = async (
  {url, database, clock}: DemoServer,
  login: Credentials,
  serialPrefix = 'DEMO',
) => {
  const units = await stockUnits(database, serialPrefix);
  const {auth} = clientOf(url).api;
  const stableOf = ({token, user}: SignedIn) =>
    new Stable(url, user.id, clientOf(url, token).api, clock, units);
  const {offsetMs} = clock;
  const now = () => Date.now() + offsetMs;
  const dawn = lastDawn(now());

  const reopen = async () => {
    const signedIn = await unless('wrong_credentials', auth.login(login));
    const stable = signedIn && stableOf(signedIn);
    if (stable && !(await hasWholeHistory(stable))) {
      await stable.api.me.erase({password: login.password});
      return null;
    }
    return stable;
  };

  const found = async () => {
    const signedIn = await unless(
      'email_taken',
      auth.register({...login, displayName: 'Al Lisaili Stable'}),
    );
    const stable = signedIn && stableOf(signedIn);
    if (stable) {
      await playHistory(stable, dawn);
    }
    return stable;
  };

  try {
    const stable = (await reopen()) ?? (await found());
    if (stable) {
      await prepareToday(stable, dawn, now());
      await stable.api.auth.logout();
    }
    return {units, loginWorks: stable !== null};
  } finally {
    clock.offsetMs = offsetMs;
  }
};
