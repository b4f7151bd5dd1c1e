import {expect, expectAccessible, fixAt, test} from '../support';
import {rowOf} from '../support/live.ts';
import {figureOf, notificationTitles, rowsOf} from '../support/results.ts';

test('8. Finish and stats', async ({server, owner, phone, page}) => {
  const sabha = await owner.addFittedCamel('Sabha');
  const {id} = await owner.addRound([sabha.camel], {distanceM: 1000});
  await phone.signIn();
  await phone.openTab('Races');
  await page.getByRole('button', {name: 'Winter Cup'}).click();
  await page.getByRole('button', {name: 'Start round'}).click();
  await expect(rowOf(page, 'Sabha')).toBeVisible();

  // Each 100 m takes 10 s up to halfway, and 8 s from there.
  const start = Date.parse((await owner.api.rounds.get(id)).startedAt);
  const passedS = [0, 10, 20, 30, 40, 50, 58, 66, 74, 82, 90];
  await server.skip(90_000);
  await sabha.report(
    passedS.map((elapsedS, step) => fixAt(step * 100, start + elapsedS * 1000)),
  );

  await expect(page.getByRole('heading', {name: 'Results'})).toBeVisible();
  await expect(figureOf(page, 'Total time')).toContainText('1:30.0');
  await expect(figureOf(page, 'Distance')).toContainText('1,000 m');
  await expect(figureOf(page, 'Average')).toContainText('40.0 km/h');
  await expect(figureOf(page, 'Top speed')).toContainText('45.0 km/h');
  await expect(rowsOf(page, 'Splits')).toContainText(['50.0 s', '40.0 s']);
  await expect
    .poll(() => notificationTitles(phone))
    .toEqual(['Round started', 'Round ended']);
  expect((await owner.api.rounds.get(id)).status).toBe('finished');
  await expectAccessible(page);
});
