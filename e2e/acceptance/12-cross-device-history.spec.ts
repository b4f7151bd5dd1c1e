import type {Page} from '@playwright/test';
import {expect, fixAt, test} from '../support';
import {rowOf} from '../support/live.ts';
import {figureOf, rowsOf} from '../support/results.ts';

const FIGURES = ['Total time', 'Distance', 'Average', 'Top speed'];

const resultOf = async (page: Page, name: string) => {
  await expect(page.getByRole('heading', {name})).toBeVisible();
  return {
    figures: await Promise.all(
      FIGURES.map(figure => figureOf(page, figure).textContent()),
    ),
    splits: await rowsOf(page, 'Splits').allTextContents(),
    chart: await page
      .getByRole('img', {name: 'Speed over distance'})
      .getAttribute('aria-label'),
  };
};

const resultsOn = async (page: Page) => {
  const wadha = await resultOf(page, 'Wadha');
  await page.getByRole('button', {name: 'Next camel'}).click();
  return {wadha, sabha: await resultOf(page, 'Sabha')};
};

test('12. Cross-device history', async ({
  server,
  owner,
  phone,
  page,
  secondPhone,
}) => {
  const sabha = await owner.addFittedCamel('Sabha');
  const wadha = await owner.addFittedCamel('Wadha');
  const {id} = await owner.addRound([sabha.camel, wadha.camel]);
  await phone.signIn();
  await phone.openTab('Races');
  await page.getByRole('button', {name: 'Winter Cup'}).click();
  await page.getByRole('button', {name: 'Start round'}).click();
  await expect(rowOf(page, 'Sabha')).toBeVisible();

  const start = Date.parse((await owner.api.rounds.get(id)).startedAt);
  const kilometreIn = (seconds: number) =>
    Array.from({length: 11}, (_, step) =>
      fixAt(step * 100, start + step * seconds * 100),
    );
  await server.skip(100_000);
  await sabha.report(kilometreIn(100));
  await wadha.report(kilometreIn(80));
  const recorded = await resultsOn(page);
  expect(recorded.wadha.figures[0]).toContain('1:20.0');
  expect(recorded.sabha.figures[0]).toContain('1:40.0');

  await secondPhone.signIn();
  await secondPhone.openTab('Races');
  await secondPhone.page.getByRole('button', {name: 'Winter Cup'}).click();
  await secondPhone.page.getByRole('button', {name: 'Round 1'}).click();

  expect(await resultsOn(secondPhone.page)).toEqual(recorded);
});
