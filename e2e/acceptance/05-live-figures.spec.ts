import {expect, fixAt, test} from '../support';
import {rowOf, startLiveRound, watchRound} from '../support/live.ts';

test('5. Live figures', async ({server, owner, phone, page}) => {
  await phone.signIn();
  const {round, runners, at, skipTo} = await startLiveRound(server, owner, [
    'Sabha',
  ]);
  const [sabha] = runners;
  await sabha.report([fixAt(0, at(0))]);
  await watchRound(phone, round);

  for (const step of [1, 2, 3, 4]) {
    await skipTo(step * 10);
    await sabha.report([fixAt(step * 100, at(step * 10))]);

    await expect(rowOf(page, 'Sabha')).toHaveText(
      new RegExp(`^1Sabha${step}00\\sm · .*36\\.0km/h$`),
    );
  }
});
