import {Refusal} from '@midmar/core';
import {fireEvent, screen} from '@testing-library/react-native';
import RaceResultsScreen from '../../screens/RaceResultsScreen';
import {addRaceDay, elapse, runRound, settle, signedInPhone} from '../support';
import {openRoundScreen} from '../support/roundScreen';

jest.useFakeTimers();

test('the screen follows its round from draft to results', async () => {
  const day = await signedInPhone(addRaceDay);
  await openRoundScreen(RaceResultsScreen, day);
  expect(screen.getByText('No results yet')).toBeVisible();

  await day.owner.api.rounds.start(day.round.id);
  await elapse(2000);
  expect(screen.getByText('Still running')).toBeVisible();

  await day.owner.api.rounds.end(day.round.id);
  await elapse(2000);
  expect(screen.getByText(/^No data/)).toBeVisible();
});

test('results that fail to load say so, and Retry brings them', async () => {
  const day = await signedInPhone(addRaceDay);
  const {link} = day.phone;
  link.fault = ({route}) =>
    route.includes('stats') ? new Refusal('internal') : undefined;
  await runRound(day.owner, day);
  await openRoundScreen(RaceResultsScreen, day);
  expect(screen.getByText('Could not load this')).toBeVisible();

  link.fault = () => undefined;
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  await settle();

  expect(screen.getByText('1:40.0')).toBeVisible();
});
