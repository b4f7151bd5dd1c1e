import {expect, expectAccessible, test} from '../support';
import {leaderboardRows} from '../support/live.ts';

test('9. Start gate', async ({owner, phone, page}) => {
  const sabha = await owner.addFittedCamel('Sabha');
  const wadha = await owner.addFittedCamel('Wadha');
  const round = await owner.addRound([sabha.camel, wadha.camel]);
  await owner.api.devices.update(wadha.device.id, {camelId: null});
  const button = (name: string) => page.getByRole('button', {name});
  const sheet = page.getByRole('dialog');

  await phone.signIn();
  await phone.openTab('Races');
  await button('Winter Cup').click();
  await expect(button('Wadha')).toContainText('No device');
  await expectAccessible(page);
  await button('Start round').click();

  await expect(sheet).toContainText('No device is fitted to Wadha.');
  expect((await owner.api.rounds.get(round.id)).status).toBe('draft');

  await button('Assign a device to Wadha').click();
  await expect(sheet).toContainText('On Sabha');
  await button('Close').click();
  await button('Assign a device to Wadha').click();
  await expectAccessible(page);
  await button('Not fitted').click();
  await expect(sheet).toBeHidden();
  await expect(
    page.getByText('2 devices are offline. You can still start.'),
  ).toBeVisible();
  await button('Start round').click();
  await expect(leaderboardRows(page)).toHaveCount(2);
});
