import {SimulatedCamel, sampleFixes} from '@midmar/dev/simulator';
import {expect, expectAccessible, snap, test} from './support';
import {
  leaderboardRows,
  rowOf,
  startLiveRound,
  watchRound,
} from './support/live.ts';
import {button} from './support/stable.ts';

const results = page => page.getByRole('heading', {name: /Results/});

const drag = async (page, {x, y}, byY) => {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + byY, {steps: 8});
  await page.mouse.up();
};

test.beforeEach(({phone}) => phone.signIn());

test('opened mid-round with a wrong phone clock, it shows the whole round so far', async ({
  server,
  owner,
  phone,
  page,
}) => {
  await page.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  const {round, runners, skipTo} = await startLiveRound(
    server,
    owner,
    ['Sabha', 'Wadha'],
    5000,
  );
  await skipTo(300);
  await runners[0].gallop(0, 320, 9);
  await runners[1].gallop(0, 320, 10);

  await watchRound(phone, round);

  await expect(page.getByRole('timer')).toHaveText(/^05:\d\d$/);
  await expect(leaderboardRows(page)).toHaveText([
    /^1Wadha3,200\sm · 05:\d\d · avg\s3\d\.\d36\.0km\/h$/,
    /^2Sabha−320\sm2,880\sm · 05:\d\d · avg\s3\d\.\d32\.4km\/h$/,
  ]);
  await expect(page.getByTestId('map-line')).toHaveCount(2);
  // The drawn map counts metres from the start line.
  await expect(page.getByTestId('map-line').first()).toHaveAttribute(
    'points',
    /^-?0\.\d,-?0\.\d /,
  );
  expect((await phone.records()).keepAwakeHolds).toBe(1);
  await expectAccessible(page);

  await drag(page, {x: 40, y: 220}, 60);
  await button(page, 'Follow the race').click();
  await button(page, 'Zoom in on the leader').click();
  await button(page, 'Show the whole trail').click();

  await button(page, 'Show more figures').click();
  await button(page, 'Show the map').hover();
  const handle = await button(page, 'Show the map').boundingBox();
  await drag(page, {x: 195, y: handle.y + 30}, 560);
  await expect(button(page, 'Show the figures')).toBeVisible();

  await owner.api.rounds.end(round.id);
  await expect(results(page)).toBeVisible();
  expect((await phone.records()).keepAwakeHolds).toBe(0);
});

test('an offline phone freezes its figures, blames no tracker and cannot end the round', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const {round, runners} = await startLiveRound(server, owner, ['Sabha']);
  runners[0].simulate();
  await watchRound(phone, round);
  await expect(page.getByTestId('map-camel')).toBeVisible();

  await phone.goOffline();
  await expect(
    page.getByText(/^offline — last update \d\d:\d\d:\d\d$/),
  ).toBeVisible();
  await button(page, 'End round').click();
  await expect(
    page.getByText('Ending a round needs a connection'),
  ).toBeVisible();
  await expect(button(page, 'End now')).toBeDisabled();

  const frozen = await rowOf(page, 'Sabha').textContent();
  await page.clock.setSystemTime(Date.now() + 120_000);
  await expect(page.getByRole('timer')).toHaveText(/^02:/);
  await expect(rowOf(page, 'Sabha')).toHaveText(frozen);
  expect(frozen).not.toContain('signal lost');

  await phone.goOnline();
  await expect(page.getByText(/^offline/)).toBeHidden();
  await expect(button(page, 'Stop the clock and wait')).toBeHidden();
  await button(page, 'End now').click();
  await expect(results(page)).toBeVisible();
});

test('stopping the clock waits for a backlog, which then counts', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const {round, runners, skipTo} = await startLiveRound(server, owner, [
    'Sabha',
    'Wadha',
  ]);
  const [sabha, wadha] = runners;
  await skipTo(110);
  await sabha.gallop(0, 110);
  await wadha.gallop(0, 40, 11);
  await watchRound(phone, round);
  await expect(rowOf(page, 'Sabha')).toContainText('1:40.0Finished');

  await button(page, 'End round').click();
  await expect(page.getByRole('dialog')).toContainText(
    'The tracker on Wadha is behind',
  );
  await expectAccessible(page);
  await button(page, 'Stop the clock and wait').click();
  await expect(page.getByText('Waiting for Wadha')).toBeVisible();
  await expect(page.getByText(/^04:\d\d left$/)).toBeVisible();
  await button(page, 'End now').click();
  await button(page, 'Keep waiting').click();

  await wadha.gallop(42, 110, 11);

  await expect(results(page)).toBeVisible();
  const [winner] = await owner.api.rounds.stats(round.id);
  expect(winner).toMatchObject({camelId: wadha.camel.id, finished: true});
});

test('35 camels with dropouts run to the end', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const names = Array.from({length: 35}, (_, lane) => `Camel ${lane + 1}`);
  const {round, runners, at, skipTo} = await startLiveRound(
    server,
    owner,
    names,
  );
  await skipTo(85);
  const field = await Promise.all(
    runners.map(async (runner, lane) => {
      const camel = new SimulatedCamel({
        seed: lane,
        lane,
        paceMs: 11 - lane / 60,
      });
      camel.run(at(1), round.distanceM + 30);
      // Every seventh tracker has been out of coverage for 25 s.
      const heardUntil = at(lane % 7 === 0 ? 60 : 85);
      const fixes = sampleFixes(camel.locate, {
        from: at(0),
        to: at(85),
        intervalS: 2,
      });
      await runner.report(fixes.filter(({t}) => t <= heardUntil));
      return {runner, camel, backlog: fixes.filter(({t}) => t > heardUntil)};
    }),
  );
  const dropouts = field.flatMap(({runner, camel, backlog}) => {
    const device = runner.simulate(camel.locate);
    if (backlog.length === 0) {
      return [];
    }
    device.loseCoverage();
    backlog.forEach(fix => device.firmware.log(fix));
    return device;
  });

  await watchRound(phone, round);
  await expect(page.getByTestId('map-camel')).toHaveCount(35);
  await snap(page, 'live-race');
  await expect(leaderboardRows(page).first()).toContainText('Finished', {
    timeout: 60_000,
  });
  await expect(async () => {
    await leaderboardRows(page).last().scrollIntoViewIfNeeded();
    expect(await leaderboardRows(page).last().textContent()).toMatch(
      /^35.*signal lost/,
    );
  }).toPass({intervals: [100]});
  await button(page, 'End round').click();
  await expect(page.getByRole('dialog')).toContainText(
    /The trackers on \d+ camels are behind/,
  );
  await button(page, 'Keep racing').click();

  dropouts.forEach(device => device.regainCoverage());

  await expect(results(page)).toBeVisible({timeout: 60_000});
  const stats = await owner.api.rounds.stats(round.id);
  expect(stats.filter(stat => stat.finished)).toHaveLength(35);
});

const DRIVING = {
  en: {
    open: 'Driving view',
    next: 'Next camel',
    back: 'Back',
    noVoice: 'no English voice',
    split: '1000 metres. Split 50.0 seconds. 36.0 kilometres per hour.',
  },
  ar: {
    open: 'وضع القيادة',
    next: 'المطية التالية',
    back: 'رجوع',
    noVoice: 'لا يوجد صوت عربي',
    split: '1000 متر. المقطع في 50.0 ثانية. 36.0 كيلومتر في الساعة.',
  },
};

for (const [language, words] of Object.entries(DRIVING)) {
  test.describe(`in ${language}`, () => {
    test.use({language});

    test('the driving view shows one camel and speaks its new splits', async ({
      server,
      owner,
      phone,
      page,
    }) => {
      const {round, runners, skipTo} = await startLiveRound(
        server,
        owner,
        ['Sabha', 'Wadha'],
        2000,
      );
      const [sabha, wadha] = runners;
      const figure = text => page.getByText(text, {exact: true});
      await skipTo(80);
      await Promise.all([sabha.gallop(0, 80, 11), wadha.gallop(0, 80)]);
      await watchRound(phone, round);

      await button(page, words.open).click();
      await expect(figure('1,120')).toBeVisible();
      await button(page, words.next).click();
      await expect(page.getByRole('heading', {name: 'Wadha'})).toBeVisible();

      await phone.set({voices: false});
      await page.getByRole('switch').click();
      await expect(page.getByText(words.noVoice)).toBeVisible();
      await phone.set({voices: true});
      await page.getByRole('switch').click();
      await expect(page.getByRole('switch')).toBeChecked();

      await skipTo(104);
      await wadha.gallop(82, 102);
      await expect(figure('980')).toBeVisible();
      await wadha.gallop(104, 120);
      await expect(figure('800')).toBeVisible();
      await expect(figure('36.0')).toBeVisible();
      expect((await phone.records()).spoken).toEqual([
        {text: words.split, language},
      ]);
      await snap(page, `driving-${language}`);
      await expectAccessible(page);

      await button(page, words.back).click();
      await expect(leaderboardRows(page)).toHaveCount(2);

      await button(page, words.open).click();
      await server.skip(60 * 60_000);
      await expect(
        page.getByRole('heading', {name: /Results|النتائج/}),
      ).toBeVisible();
    });
  });
}
