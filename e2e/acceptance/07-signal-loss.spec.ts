import {expect, test} from '../support';
import {rowOf, startLiveRound, watchRound} from '../support/live.ts';

test('7. Signal loss', async ({server, owner, phone, page}) => {
  await phone.signIn();
  const {round, runners, skipTo} = await startLiveRound(server, owner, [
    'Sabha',
    'Wadha',
  ]);
  const [sabha, wadha] = runners;
  await watchRound(phone, round);
  await skipTo(20);
  await Promise.all([sabha.gallop(0, 20), wadha.gallop(0, 20)]);
  await expect(rowOf(page, 'Sabha')).toContainText('200 m');
  await expect(rowOf(page, 'Sabha')).not.toContainText('signal lost');

  await skipTo(31);
  await wadha.gallop(22, 30);

  await expect(rowOf(page, 'Wadha')).toContainText('300 m');
  // Not waited for: the reply that brought Wadha's figure must bring the badge.
  expect(await rowOf(page, 'Sabha').innerText()).toContain('signal lost');
  await expect(rowOf(page, 'Wadha')).not.toContainText('signal lost');

  await sabha.gallop(22, 34);
  await expect(rowOf(page, 'Sabha')).not.toContainText('signal lost');
});
