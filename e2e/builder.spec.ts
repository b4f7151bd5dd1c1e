import {expect, expectAccessible, test} from './support';
import {startLiveRound} from './support/live.ts';

test('a race is planned offline, and reaches the server as it was left', async ({
  owner,
  phone,
  page,
}) => {
  const sabha = await owner.addFittedCamel('Sabha');
  const wadha = await owner.addCamel('Wadha');
  await owner.addDevice();
  const button = name => page.getByRole('button', {name, exact: true});
  const camel = name => page.getByRole('checkbox', {name});
  const distance = page.getByLabel('Distance in metres');

  await phone.signIn();
  await expect(page.getByText('Wadha')).toBeVisible();
  await phone.openTab('Races');
  await expect(page.getByText('No races yet')).toBeVisible();
  await phone.goOffline();

  await button('Add race').click();
  await button('Add round').click();
  await expect(page.getByRole('alert')).toHaveText('Race name is required');
  await page.getByLabel('Race name').fill('Spring Cup');
  await page.getByLabel('Track', {exact: true}).fill('Al Wathba');
  await button(/^Date/).click();
  await page.getByLabel('Choose the date').fill('2027-03-01');
  await button('Add round').click();

  await distance.fill('50');
  await button('Save round').click();
  await expect(page.getByRole('alert')).toHaveText('Enter 100 or more');
  await distance.fill(' ٤٠٠٠ ');
  await button('Choose camels').click();
  await camel('Sabha').click();
  await camel('Wadha').click();
  await button(/Not fitted/).click();
  await expect(camel('Wadha')).toBeChecked();
  await button('Back').click();
  await expectAccessible(page);
  await button('Save round').click();

  for (const preset of [/^2\skm$/, /^8\skm$/]) {
    await button('Add round').click();
    await page.getByRole('radio', {name: preset}).click();
    await button('Save round').click();
  }
  await button('Delete Round 2').click();
  await button('Delete').click();
  await button('Move Round 3 up').click();
  await expect(button('Move Round 3 up')).toBeDisabled();
  await expectAccessible(page);
  await button('Save race').click();

  await expect(page.getByText('Al Wathba · 1 Mar 2027')).toBeVisible();
  await button(/^Round 1/).click();
  await expect(button('Start round')).toBeDisabled();
  await expect(
    page.getByText('Starting a round needs a connection.'),
  ).toBeVisible();

  await phone.goOnline();
  await expect(page.getByText('Not sent yet')).toHaveCount(0);
  const [race] = await owner.api.races.list();
  expect(race).toMatchObject({name: 'Spring Cup', date: '2027-03-01'});
  expect(await owner.api.rounds.list({raceId: race.id})).toMatchObject([
    {name: 'Round 3', distanceM: 8000, camelIds: []},
    {name: 'Round 1', distanceM: 4000, camelIds: [sabha.camel.id, wadha.id]},
  ]);

  await test.step('an edit leaves alone what another phone changed', async () => {
    await button('Edit race').click();
    await owner.api.races.update(race.id, {track: 'Al Marmoom'});
    await page.getByLabel('Race name').fill('Spring Final');
    await button('Save race').click();
    await expect
      .poll(() => owner.api.races.get(race.id))
      .toMatchObject({name: 'Spring Final', track: 'Al Marmoom'});
  });

  await button('Edit race').click();
  await button('Delete race').click();
  await button('Delete').click();
  await expect(page.getByText('No races yet')).toBeVisible();
  await expect.poll(() => owner.api.races.list()).toEqual([]);
});

test('with no break seen, the picker ranks by time from Start, as Ranking does', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const {runners, skipTo} = await startLiveRound(
    server,
    owner,
    ['Sabha'],
    2000,
  );
  await skipTo(210);
  await runners[0].gallop(0, 210);

  await phone.signIn();
  await phone.openTab('Races');
  await page.getByRole('button', {name: 'Quick run'}).click();
  await page.getByRole('button', {name: 'Choose camels'}).click();

  await expect(page.getByText(/best time from Start at 2\skm/)).toBeVisible();
  await expect(page.getByRole('checkbox')).toContainText('No. 1 · 3:20.0');
});

test.describe('in Arabic, just after midnight', () => {
  test.use({language: 'ar'});
  const DAY_MS = 86_400_000;
  const DUBAI_AHEAD_MS = 4 * 3_600_000;

  test('a new race is dated by the phone’s day, above pages of older ones', async ({
    server,
    owner,
    phone,
    page,
  }) => {
    for (let year = 1961; year <= 2020; year++) {
      await owner.addRace({name: `كأس ${year}`, date: `${year}-01-01`});
    }
    const day = Math.ceil(server.now() / DAY_MS + 1) * DAY_MS;
    await server.skip(day - DUBAI_AHEAD_MS + 60_000 - server.now());

    await phone.signIn();
    await phone.openTab('السباقات');
    await page.getByRole('button', {name: 'إضافة سباق'}).click();
    await page.getByLabel('اسم السباق').fill('سباق الفجر');
    await page.getByRole('button', {name: 'حفظ السباق'}).click();
    await expect
      .poll(() => owner.api.races.list({limit: 1}))
      .toMatchObject([{date: new Date(day).toISOString().slice(0, 10)}]);

    await page.getByRole('button', {name: 'رجوع'}).click();
    const newest = page.getByRole('button', {name: 'سباق الفجر'});
    await expect(newest).toContainText(
      `سباق الفجر${new Date(day).getUTCDate()} `,
    );
    await newest.hover();
    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      expect(await page.getByText('كأس 1961').count()).toBe(1);
    }).toPass({intervals: [200]});
  });
});
