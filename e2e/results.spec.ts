import type {Page} from '@playwright/test';
import {expect, expectAccessible, snap, test} from './support';
import {
  figureOf,
  openResults,
  playRound,
  rowsOf,
  sharedFile,
} from './support/results.ts';

const button = (page: Page, name: string) => page.getByRole('button', {name});
const heading = (page: Page, name: string) => page.getByRole('heading', {name});
const chartOf = (page: Page) =>
  page.getByRole('img', {name: 'Speed over distance'});

test('results show the order of finish, and say which cannot be trusted', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const [sabha, wadha, shaheen, mayyas, dhabi] = await Promise.all(
    ['Sabha', 'Wadha', 'Shaheen', 'Mayyas', 'Al Dhabi'].map(name =>
      owner.addFittedCamel(name),
    ),
  );
  const {raceId} = await playRound(server, owner, [[sabha, {speedMs: 9.8}]], {
    distanceM: 1700,
  });
  const round = await playRound(
    server,
    owner,
    [
      [dhabi],
      [mayyas, {speedMs: 9, isHeard: s => s <= 70}],
      [shaheen, {speedMs: 9.5, isHeard: s => s >= 12}],
      [
        wadha,
        {
          speedMs: m => (m > 500 && m < 1000 ? 11 : 9),
          isHeard: s => s < 65 || s > 95,
        },
      ],
      [sabha, {speedMs: 10, breakS: 6}],
    ],
    {raceId, name: 'Round 2', distanceM: 1700},
  );
  await owner.addRound([sabha.camel], {raceId, name: 'Round 3'});
  await owner.api.camels.remove(shaheen.camel.id);
  await phone.signIn();
  await openResults(phone, round);

  await test.step('the winner', async () => {
    await expect(heading(page, 'Sabha')).toBeVisible();
    await expect(figureOf(page, 'Total time, unofficial')).toContainText(
      '2:58.5',
    );
    await expect(figureOf(page, 'Running time')).toContainText(/2:52\.\d/);
    await expect(
      page.getByText('New best at 1.7 km by running time'),
    ).toBeVisible();
    await expect(rowsOf(page, 'Splits').last()).toHaveText('Last 200 m20.0 s');
    await expectAccessible(page);
    await snap(page, 'results');
  });

  await test.step('a drag reads the chart', async () => {
    await chartOf(page).hover();
    const {x, y, width, height} = await chartOf(page).boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width - 2, y + height / 2, {steps: 4});
    await page.mouse.up();
    await expect(chartOf(page).locator('..')).toContainText(
      '1,700 mSabha36.0Wadha32.4',
    );
  });

  await test.step('the order of finish', async () => {
    await button(page, 'Order of finish').click();
    await expect(rowsOf(page, 'Order of finish')).toHaveText([
      /^1Sabha2:58\.5.*New best running time$/,
      /^2Wadha\+.*Gap in recording$/,
      /^3deleted camel\+.*No fix at Start$/,
      /^–Mayyas610\sm.*Did not finishGap in recording$/,
      /^–Al DhabiNo data$/,
    ]);
    await expectAccessible(page);
    await snap(page, 'results-order');
  });

  await test.step('a split across a gap is never the fastest', async () => {
    await rowsOf(page, 'Order of finish').nth(1).click();
    await expect(page.getByRole('alert')).toContainText('Gap in recording');
    await expect(rowsOf(page, 'Splits')).toHaveText([
      /^500\sm57\.8/,
      /^1,000\sm≈45\.\d/,
      /^1,500\smFastest55\.\d/,
      /^Last 200\sm22\.2/,
    ]);
    await snap(page, 'results-gap');
  });

  await test.step('the other marks', async () => {
    await button(page, 'Next camel').click();
    await expect(page.getByRole('alert')).toContainText('No fix at Start');
    await expect(button(page, 'Add note')).toBeHidden();
    await button(page, 'Next camel').click();
    await expect(page.getByRole('alert')).toHaveText([
      'Did not finish. The round ended with 610 m of 1,700 m recorded.',
      /^Gap in recording/,
    ]);
    await snap(page, 'results-unfinished');
    await button(page, 'Next camel').click();
    await expect(page.getByRole('alert')).toContainText('No data');
    await expect(figureOf(page, 'Top speed')).toBeHidden();
    await expectAccessible(page);
    await snap(page, 'results-no-data');
  });

  await test.step('the other rounds of the race', async () => {
    await button(page, 'Rounds of this race').click();
    await snap(page, 'results-rounds');
    await button(page, 'Round 3').click();
    await expect(heading(page, 'No results yet')).toBeVisible();
    await button(page, 'Rounds of this race').click();
    await button(page, 'Round 1').click();
    await expect(figureOf(page, 'Total time')).toContainText('2:55.9');
  });

  await test.step('a rating from here is linked to the race', async () => {
    await button(page, 'Add note').click();
    await page.getByRole('radio', {name: '4 stars'}).click();
    await button(page, 'Save').click();
    await expect(heading(page, 'Results')).toBeVisible();
    await expect
      .poll(() => owner.api.notes.list())
      .toMatchObject([{camelId: sabha.camel.id, raceId, rating: 4}]);
  });

  await button(page, 'Replay').click();
  await expect(heading(page, 'Replay')).toBeVisible();
});

test('offline, results stay readable and are shared as a picture', async ({
  server,
  owner,
  phone,
  page,
}) => {
  await owner.api.me.update({speedUnit: 'ms'});
  const sabha = await owner.addFittedCamel('صبحة');
  const round = await playRound(server, owner, [[sabha, {speedMs: 10}]]);
  await phone.signIn();
  await openResults(phone, round);

  // The cache is written a moment after the screen is drawn.
  for (const cached of ['Winter Cup', 'Round 1', 'topSpeedMs']) {
    await expect
      .poll(async () =>
        JSON.stringify(await page.context().storageState({indexedDB: true})),
      )
      .toContain(cached);
  }
  await phone.goOffline();
  await page.reload();
  await phone.openTab('Races');
  await button(page, 'Winter Cup').click();
  await expect(button(page, 'Round 1')).toContainText('صبحة1:42.5');
  await button(page, 'Round 1').click();
  await expect(figureOf(page, 'Top speed')).toContainText('10.0 m/s');
  await expect(chartOf(page)).toHaveAccessibleName(/fastest 10\.0\sm\/s/);
  await button(page, 'Share results').click();
  await expect(page.getByText('The two files need a connection')).toBeVisible();
  await expect(button(page, 'CSV')).toBeDisabled();
  const picture = await sharedFile(page, 'Share picture');
  expect(picture.toString('latin1', 1, 4)).toBe('PNG');
  expect((await phone.records()).shared).toEqual([
    {name: '2027-01-09 صبحة.png', mimeType: 'image/png'},
  ]);
  await snap(page, 'results-share-offline');
});

test('a comparison finds where the time was won, whenever Start was tapped', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const sabha = await owner.addFittedCamel('Sabha');
  const wadha = await owner.addFittedCamel('Wadha');
  await playRound(server, owner, [[wadha, {speedMs: 12, breakS: 1}]], {
    name: 'Sprint',
    distanceM: 1200,
  });
  await playRound(server, owner, [[sabha, {speedMs: 10, breakS: -8}]], {
    name: 'Late Start',
    distanceM: 1500,
  });
  const round = await playRound(
    server,
    owner,
    [
      [sabha, {speedMs: m => (m < 1000 ? 10 : 11), breakS: 15}],
      [wadha, {speedMs: 9, breakS: 15}],
    ],
    {name: 'Early Start', distanceM: 1500},
  );
  const addRun = async (camel: string, run: string, distance?: string) => {
    await button(page, 'Add a run').click();
    await button(page, camel).click();
    if (distance) {
      await page.getByRole('radio', {name: distance}).click();
      await expect(page.getByRole('checkbox')).toHaveCount(1);
      await expectAccessible(page);
      await snap(page, 'compare-picker');
    }
    await page.getByRole('checkbox', {name: run}).click();
  };
  const firstSplit = page.getByRole('row', {name: /^500\sm/});
  await phone.signIn();
  await openResults(phone, round);

  await button(page, 'Compare').click();
  await expect(rowsOf(page, 'Compared runs')).toContainText(['Sabha', 'Wadha']);
  await button(page, 'Remove Wadha').click();
  await expect(heading(page, 'It takes two runs')).toBeVisible();
  await snap(page, 'compare-one');

  await addRun('Sabha', 'Late Start');
  await expect(page.getByText('By running time', {exact: true})).toBeVisible();
  await expect(
    page.getByText(
      /^Sabha \(A\) was 4\.\d\ss faster than Sabha \(B\) over 1,500\sm/,
    ),
  ).toBeVisible();
  await expect(
    page.getByText('The biggest gain was 4.5 s, from 1,000 m to 1,500 m.'),
  ).toBeVisible();
  await expect(firstSplit.getByRole('cell')).toHaveText([/^52\./, /^52\./]);
  await expect(chartOf(page)).toHaveAccessibleName(/Sabha \(A\).*Sabha \(B\)/);
  await expectAccessible(page);
  await snap(page, 'compare');

  await page.getByRole('radio', {name: 'Time from Start'}).click();
  await expect(
    page.getByText(
      'Sabha (A) was 4.5 s faster than Sabha (B) from 500 m to 1,500 m.',
    ),
  ).toBeVisible();
  await expect(firstSplit.getByRole('cell')).toHaveText(['67.5', '50.0']);
  await page.getByRole('radio', {name: 'Running time'}).click();

  await addRun('Wadha', 'Sprint', '1.2 km');
  await addRun('Wadha', 'Early Start');
  await expect(
    page.getByText(/^Wadha \(C\) was .* over 1,000\sm/),
  ).toBeVisible();
  await expect(page.getByText('only the splits they share')).toBeVisible();
  await expect(button(page, 'Add a run')).toBeDisabled();
});
