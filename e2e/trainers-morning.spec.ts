import {expect, expectAccessible, fixAt, snap, test} from './support';
import {leaderboardRows, rowOf, startLiveRound} from './support/live.ts';
import {figureOf, sharedFile} from './support/results.ts';
import {button, choice, shown} from './support/stable.ts';

const OUTING_S = 300;

/** A camel stands for 30 s, gallops 1,050 m, and stands again. */
const outing = (from: number, speedMs: number) =>
  Array.from({length: OUTING_S / 2}, (_, step) => {
    const runM = Math.max(0, step * 2 - 30) * speedMs;
    return fixAt(Math.min(runM, 1050), from + step * 2000);
  });

test('a trainer’s morning: a quick run, a forgotten run, the two compared and exported', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const cup = await startLiveRound(server, owner, ['Sabha', 'Wadha', 'Samha']);
  const [sabha, wadha, samha] = cup.runners;
  await cup.skipTo(30 * 60);
  await Promise.all([
    sabha.report(outing(cup.at(0), 10)),
    wadha.report(outing(cup.at(0), 11)),
    samha.report(outing(cup.at(0), 9)),
  ]);
  await phone.set({notifications: 'blocked'});
  await phone.signIn();

  await test.step('the two fastest go on a quick run', async () => {
    await phone.openTab('Races');
    await button(page, 'Quick run').click();
    await choice(page, '1 km').click();
    await button(page, 'Choose camels').click();
    await expect(page.getByRole('checkbox')).toHaveText([
      /Wadha.*No\. 1 · 1:3\d/,
      /Sabha.*No\. 2 · 1:4\d/,
      /Samha.*No\. 3 · 1:5\d/,
    ]);
    await expect(page.getByText(/best running time at 1\skm/)).toBeVisible();
    await expectAccessible(page);
    await snap(page, 'camel-picker');
    await page.getByRole('checkbox', {name: 'Samha'}).click();
    await button(page, 'Done').click();
    await button(page, 'Start run').click();
    await expect(leaderboardRows(page)).toHaveText([/Sabha/, /Wadha/]);

    await button(page, 'Back').click();
    await choice(page, 'Race').click();
    await expect(button(page, /^Training/)).toBeHidden();
    await expect(button(page, /^Winter Cup/)).toContainText('Finished');
    await expect(button(page, /^Live now/)).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('a camel’s page remembers that run, and leads back to it', async () => {
    await phone.openTab('Camels');
    await button(page, /^Sabha/).click();
    await button(page, 'Quick run').click();
    await expect(page.getByLabel('Distance in metres')).toHaveValue('1000');
    await expect(button(page, /^Take (Sabha|Wadha) out$/)).toHaveCount(2);
    await expect(button(page, 'Take Samha out')).toBeHidden();
    await button(page, 'Start run').click();
    await button(page, 'Open the live round').click();

    const [{startedAt}] = await owner.api.rounds.list({status: 'live'});
    await server.skip(OUTING_S * 1000);
    await sabha.report(outing(Date.parse(startedAt), 12.5));
    await expect(rowOf(page, 'Sabha')).toContainText('avg 32.71:50.0Finished');
    await wadha.report(outing(Date.parse(startedAt), 11));
    await expect(figureOf(page, 'Total time')).toContainText('1:50.0');
    await expect(figureOf(page, 'Average')).toContainText('32.7 km/h');
    await expect(page.getByText(/^New best at 1\skm/)).toBeVisible();
  });

  await test.step('runs that nobody started are saved, together and alone', async () => {
    const from = server.now() + 10 * 60_000;
    await server.skip(60 * 60_000);
    for (const leftAt of [from, from + 20 * 60_000]) {
      await sabha.report(outing(leftAt, 10));
      await wadha.report(outing(leftAt, 11));
    }
    await page.reload();
    await button(page, /^Sabha/).click();
    await expect(
      page.getByText(/day \d\d:\d\d, 1(\.1)?\skm, 3\d\.\d\skm\/h/),
    ).toHaveCount(2);
    await expect(page.getByText('Broke with Wadha')).toHaveCount(2);
    await expectAccessible(page);
    await snap(page, 'found-runs');

    await button(page, 'Save together as one round').last().click();
    await expect(button(page, /^Order of finish/)).toContainText('2 of 2');
    await button(page, 'Back').click();
    await expect(button(page, /^Save the run/)).toHaveCount(1);
    await button(page, /^Save the run/).click();
    await expect(figureOf(page, 'Total time')).toContainText(/1:4[01]\.\d/);
    await expect(button(page, /^Order of finish/)).toBeHidden();
    expect(await owner.api.camels.foundRuns(wadha.camel.id)).toHaveLength(1);
  });

  await test.step('the quick run was the faster, once its early Start is taken out', async () => {
    await button(page, 'Compare with other runs').click();
    await button(page, 'Choose a run').click();
    await button(page, /^Sabha/).click();
    await page.getByRole('checkbox', {name: /1:2\d\.\d/}).click();
    await expect(
      page.getByText(
        /^Sabha \(B\) was (19|20)\.\d\ss faster than Sabha \(A\) over 1,000\sm/,
      ),
    ).toBeVisible();
    await expect(
      page.getByRole('row', {name: /^1,000\sm/}).getByRole('cell'),
    ).toHaveText(['50.0+10.0', '40.0Fastest']);
    await button(page, 'Back').click();
  });

  await test.step('the export holds what the screen shows', async () => {
    await button(page, 'Back').click();
    await expect(shown(page, /^No unsaved runs/)).toBeVisible();
    await choice(page, 'Past races').click();
    await button(page, /1:2\d\.\d/).click();
    const [, seconds] = /1:(.*)$/.exec(
      await figureOf(page, 'Running time').textContent(),
    );
    await button(page, 'Share results').click();
    await expect(page.getByRole('dialog')).toContainText(
      `Sabha1:50.0Running time 1:${seconds}`,
    );
    await expectAccessible(page);

    expect(String(await sharedFile(page, 'CSV'))).toContain(
      `,1,"Sabha",110,${(600 + seconds * 10) / 10},1000,32.7,45,"",70,40`,
    );
    expect(String(await sharedFile(page, 'GPX'))).toContain('<trkpt');
    expect((await phone.records()).shared).toEqual([
      {name: expect.stringMatching(/ Training .*\.csv$/), mimeType: 'text/csv'},
      {name: expect.stringMatching(/\.gpx$/), mimeType: 'application/gpx+xml'},
    ]);
  });
});
