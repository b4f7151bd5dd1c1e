import {parse} from 'csv-parse/sync';
import {XMLParser} from 'fast-xml-parser';
import {afterAll, expect, it} from 'vitest';
import {gallop, startTestServer, underWay} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);

const NAMES = ['صبحة', '=1+1', `<b>x</b> & "y"; '--`, 'Gone'];
const {api, http, runners, round, t0} = await underWay(
  server,
  NAMES.length,
  1200,
);
const whileLive = await http.get(`/rounds/${round.id}/export?format=csv`);

server.clock.advance(200_000);
for (const [lane, speedMs] of [10, 8, 4].entries()) {
  await api.camels.update(runners[lane].camel.id, {name: NAMES[lane]});
  await runners[lane].report({fixes: gallop(t0, {forS: 200, speedMs})});
}
await api.rounds.end(round.id);
await api.camels.remove(runners[3].camel.id);

const exported = async format =>
  Buffer.from(await api.rounds.export(round.id, {format}));

it('waits for the round to finish', () => {
  expect(whileLive).toMatchObject({
    status: 409,
    data: {code: 'round_not_finished'},
  });
});

it('writes a CSV that keeps Arabic and reads no name as a formula', async () => {
  const file = await exported('csv');
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(file, {bom: true, columns: true})).toMatchObject([
    {
      Place: '1',
      Camel: 'صبحة',
      'Time from Start (s)': '120',
      'Average (km/h)': '36',
      'Split to 1000 m (s)': '50',
      'Split to 1200 m (s)': '20',
    },
    {Place: '2', Camel: "'=1+1", 'Time from Start (s)': '150'},
    {
      Place: '',
      Camel: NAMES[2],
      'Distance (m)': '800',
      Remarks: 'did not finish',
      'Split to 500 m (s)': '125',
      'Split to 1000 m (s)': '',
    },
    {
      Camel: 'deleted camel',
      Remarks: 'did not finish / no data',
      'Top speed (km/h)': '',
    },
  ]);
});

it('writes a GPX track for each camel that has points', async () => {
  const {gpx} = new XMLParser({ignoreAttributes: false}).parse(
    await exported('gpx'),
  );
  expect(gpx.trk.map(({name}) => name)).toEqual(NAMES.slice(0, 3));
  expect(gpx.trk[0].trkseg.trkpt).toEqual(
    gallop(t0, {forS: 120}).map(({t, lat, lng}) => ({
      '@_lat': lat.toFixed(7),
      '@_lon': lng.toFixed(7),
      time: t,
    })),
  );
});

it('follows the owner’s language and speed unit', async () => {
  await api.me.update({language: 'ar', speedUnit: 'ms'});
  const rows = parse(await exported('csv'), {bom: true, columns: true});
  expect(rows[0]).toMatchObject({'المتوسط (م/ث)': '10'});
  expect(rows[3]).toMatchObject({المطية: 'مطية محذوفة'});
});
