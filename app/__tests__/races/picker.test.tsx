import {MAX_CAMELS_PER_ROUND} from '@midmar/core';
import {fireEvent, screen} from '@testing-library/react-native';
import {range} from 'd3-array';
import {useState} from 'react';
import LineUpPicker from '../../components/raceBuilder/LineUpPicker';
import {addCamel, addDevice, addRaceDay, signedInPhone} from '../support';
import {openRoundScreen} from '../support/roundScreen';

jest.useFakeTimers();

const pickerWith = chosen =>
  function Picker() {
    const [camelIds, setCamelIds] = useState(chosen);
    return (
      <LineUpPicker
        distanceM={1000}
        camelIds={camelIds}
        onChange={setCamelIds}
      />
    );
  };
const camel = name => screen.getByRole('checkbox', {name});

test('a full round says so, and takes another camel only when one leaves', async () => {
  const day = await signedInPhone(async (owner, server) => {
    await addDevice(owner, server, (await addCamel(owner, 'Wadha')).id);
    return addRaceDay(owner, server);
  });
  await openRoundScreen(
    pickerWith(range(MAX_CAMELS_PER_ROUND - 1).map(String)),
    day,
  );

  fireEvent.press(camel(/Sabha/));
  fireEvent.press(camel(/Wadha/));
  expect(screen.getByText('A round takes at most 100 camels.')).toBeVisible();
  expect(camel(/Wadha/)).not.toBeChecked();

  fireEvent.press(camel(/Sabha/));
  fireEvent.press(camel(/Wadha/));
  expect(camel(/Wadha/)).toBeChecked();

  fireEvent.press(screen.getByRole('button', {name: 'Clear all'}));
  expect(screen.getByText(/· 0 camels$/)).toBeVisible();
});
