import {expect, expectAccessible, fixAt, snap, test} from './support';
import {leaderboardRows, startLiveRound} from './support/live.ts';

const OUTING_S = 300;

/** A camel stands for 30 s, gallops 1,250 m, and stands again. */
const outing = (from: number, speedMs: number) =>
  Array.from({length: OUTING_S / 2}, (_, step) => {
    const runM = Math.max(0, step * 2 - 30) * speedMs;
    return fixAt(Math.min(runM, 1250), from + step * 2000);
  });

test('a quick run ranks the camels, remembers them, and leads to a round that is already live', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const past = await startLiveRound(server, owner, ['Sabha', 'Wadha']);
  await past.skipTo(OUTING_S);
  await past.runners[0].report(outing(past.at(0), 10));
  await past.runners[1].report(outing(past.at(0), 12));
  const button = name => page.getByRole('button', {name, exact: true});

  await phone.set({notifications: 'blocked'});
  await phone.signIn();
  await phone.openTab('Races');
  await button('Quick run').click();
  await page.getByRole('radio', {name: /^1\skm$/}).click();
  await button('Choose camels').click();
  await expect(page.getByRole('checkbox')).toHaveText([
    /Wadha.*No\. 1 · 1:2\d/,
    /Sabha.*No\. 2 · 1:4\d/,
  ]);
  await expect(page.getByText(/best running time at 1\skm/)).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'camel-picker');
  await page.getByRole('checkbox', {name: 'Sabha'}).click();
  await button('Done').click();
  await button('Start run').click();
  await expect(leaderboardRows(page)).toHaveText([/Wadha/]);

  await button('Back').click();
  await page.getByRole('radio', {name: 'Race', exact: true}).click();
  await expect(button(/^Training/)).toBeHidden();
  await expect(button(/^Winter Cup/)).toContainText('Finished');
  await expect(button(/^Live now/)).toBeVisible();
  await expectAccessible(page);

  await button('Quick run').click();
  await expect(page.getByLabel('Distance in metres')).toHaveValue('1000');
  await expect(button(/^Take .* out$/)).toHaveAccessibleName('Take Wadha out');
  await button('Start run').click();
  await button('Open the live round').click();
  await expect(leaderboardRows(page)).toHaveText([/Wadha/]);
});

test('camels that broke together with no round running are saved as one', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const sabha = await owner.addFittedCamel('Sabha');
  const wadha = await owner.addFittedCamel('Wadha');
  const from = server.now();
  await server.skip(30 * 60_000);
  await sabha.report(outing(from, 10));
  await wadha.report(outing(from, 11));
  const button = name => page.getByRole('button', {name, exact: true});

  await phone.signIn();
  await button(/^Sabha/).click();
  await expect(
    page.getByText(/day \d\d:\d\d, 1\.\d\skm, 3\d\.\d\skm\/h/),
  ).toBeVisible();
  await expect(page.getByText('Broke with Wadha')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'found-runs');
  await button('Save together as one round').click();
  await expect(page.getByRole('heading', {name: 'Results'})).toBeVisible();
  expect(await owner.api.rounds.list()).toMatchObject([
    {
      status: 'finished',
      distanceM: 1200,
      camelIds: [sabha.camel.id, wadha.camel.id],
    },
  ]);

  await button('Back').click();
  await expect(page.getByText('No unsaved runs')).toBeVisible();
});
