import {expect, expectAccessible, snap, test} from './support';
import {leaderboardRows, startLiveRound} from './support/live.ts';

test('a finished round is scrubbed and played, with the leaderboard as it stood', async ({
  server,
  owner,
  phone,
  page,
}) => {
  const button = name => page.getByRole('button', {name, exact: true});
  const {round, runners, skipTo} = await startLiveRound(server, owner, [
    'Sabha',
    'Wadha',
  ]);
  await skipTo(110);
  await runners[0].gallop(0, 104);
  await runners[1].gallop(0, 70, 12);
  await owner.api.rounds.end(round.id);
  await phone.signIn();
  // The notification of its start now leads to its results.
  await phone.tapNotification({
    screen: 'liveRace',
    raceId: round.raceId,
    roundId: round.id,
  });
  await button('Replay').click();
  await expect(page.getByRole('timer')).toHaveText('00:00');

  await page.getByRole('slider').click();
  await expect(page.getByRole('timer')).toHaveText('00:50');
  await expect(leaderboardRows(page)).toHaveText([
    '1Wadha600 m · 00:50 · avg 43.243.2km/h',
    '2Sabha−100 m500 m · 00:50 · avg 36.036.0km/h',
  ]);
  await snap(page, 'replay');
  await expectAccessible(page);

  await page.getByRole('radio', {name: '16×'}).click();
  await button('Play').click();
  await expect(page.getByRole('timer')).toHaveText('01:40');
  await expect(leaderboardRows(page)).toHaveText([
    /^1Sabha.*1:40\.0Finished$/,
    /^2Wadha−160\sm840\sm/,
  ]);

  await page.getByRole('radio', {name: '1×'}).click();
  await button('Play again').click();
  await button('Pause').click();
  await expect(page.getByRole('timer')).toHaveText(/^00:/);
});
