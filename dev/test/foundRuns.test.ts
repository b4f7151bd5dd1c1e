import {findRuns} from '@midmar/core';
import {fitStable, startTestServer} from '@midmar/server/testing';
import {afterAll, expect, it} from 'vitest';
import {chanceOf, reportedFixOf, simulateDay} from '../simulator/index.ts';

const server = await startTestServer();
afterAll(server.close);

it.each([1, 2, 3])(
  'scanning day %i piece by piece, some pieces late, finds what scanning it whole does',
  async seed => {
    const {api, runners} = await fitStable(server);
    const [{camel, report}] = runners;
    const {fixes, runs} = simulateDay({seed, from: server.clock.now()});
    const {between} = chanceOf(seed, 'pieces');
    const late = [];
    for (let rest = fixes; rest.length > 0;) {
      const piece = rest.slice(0, Math.ceil(between(30, 300)));
      rest = rest.slice(piece.length);
      server.clock.advance(piece.at(-1).t - server.clock.now());
      if (between(0, 1) < 0.2) {
        late.push(piece);
      } else {
        await report({fixes: piece.map(reportedFixOf)});
        await api.camels.foundRuns(camel.id);
      }
    }
    for (const piece of late) {
      await report({fixes: piece.map(reportedFixOf)});
      await server.sweep();
    }

    const found = await api.camels.foundRuns(camel.id);

    expect(found).toHaveLength(runs.length);
    expect(
      found.reverse().map(run => [Date.parse(run.brokeAt), run.distanceM]),
    ).toEqual(
      findRuns(fixes).map(run => [
        expect.closeTo(run.brokeAt, -1),
        expect.closeTo(run.distanceM, 0),
      ]),
    );
  },
);
