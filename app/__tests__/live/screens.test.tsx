import {screen} from '@testing-library/react-native';
import LiveRaceScreen from '../../screens/LiveRaceScreen';
import ReplayScreen from '../../screens/ReplayScreen';
import {
  addRaceDay,
  elapse,
  fixAt,
  holdReplies,
  signedInPhone,
} from '../support';
import {openRoundScreen} from '../support/roundScreen';

jest.useFakeTimers();

const watchingAFix = async () => {
  const day = await signedInPhone(addRaceDay);
  await day.owner.api.rounds.start(day.round.id);
  const heardAt = Date.now();
  day.owner.track(day.camel.id, [fixAt(heardAt, 0)]);
  // So that the polls fall at 9.7 s and 11.7 s.
  await elapse(1700);
  await openRoundScreen(LiveRaceScreen, day);
  const silentFor = async seconds => {
    while (Date.now() < heardAt + seconds * 1000) {
      await elapse(100);
    }
  };
  return {...day, silentFor};
};

test('"signal lost" shows after ten seconds, without waiting for the next poll', async () => {
  const {silentFor} = await watchingAFix();

  await silentFor(9.9);
  expect(screen.queryByText('signal lost')).toBeNull();
  await silentFor(10.2);
  expect(screen.getByText('signal lost')).toBeVisible();
  expect(screen.queryByText(/^offline/)).toBeNull();
});

test('a poll that hangs shows the phone as offline, and no tracker as lost', async () => {
  const {phone, silentFor} = await watchingAFix();
  holdReplies(phone.link, 'GET /rounds/:id/points');

  await silentFor(14);

  expect(screen.getByText(/^offline — last update/)).toBeVisible();
  expect(screen.getByText(/· 00:01 ·/)).toBeVisible();
  expect(screen.queryByText('signal lost')).toBeNull();
});

test('a draft round says that it has not started, and goes live when it does', async () => {
  const day = await signedInPhone(addRaceDay);
  await openRoundScreen(LiveRaceScreen, day);
  expect(screen.getByText('Not started yet')).toBeVisible();

  await day.owner.api.rounds.start(day.round.id);
  await elapse(2000);

  expect(screen.getByText('Sabha')).toBeVisible();
});

test('a round with no points has a sentence in place of a replay', async () => {
  const day = await signedInPhone(addRaceDay);
  await day.owner.api.rounds.start(day.round.id);
  await day.owner.api.rounds.end(day.round.id);

  await openRoundScreen(ReplayScreen, day);

  expect(
    screen.getByText('No tracker reported any movement in this round.'),
  ).toBeVisible();
});
