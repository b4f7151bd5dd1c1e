import {expect, fixAt, test} from '../support';
import {rowOf, startLiveRound, watchRound} from '../support/live.ts';

test('6. Jitter filter', async ({server, owner, phone, page}) => {
  await phone.signIn();
  const {round, runners, at, skipTo} = await startLiveRound(server, owner, [
    'Sabha',
    'Wadha',
  ]);
  const [sabha, wadha] = runners;
  await skipTo(20);
  await sabha.gallop(0, 20);
  await watchRound(phone, round);
  await expect(rowOf(page, 'Sabha')).toContainText('200 m');

  await skipTo(30);
  await sabha.report([fixAt(200 + 40 * 10, at(30))]);
  // Once this later report is on screen, the phone has seen all that the spike did.
  await wadha.gallop(0, 30, 5);
  await expect(rowOf(page, 'Wadha')).toContainText('150 m');
  await expect(rowOf(page, 'Sabha')).toContainText('200 m');

  await sabha.gallop(32, 34);
  await expect(rowOf(page, 'Sabha')).toContainText('340 m');
});
