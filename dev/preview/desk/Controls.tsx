import {capitalize, findKey, isEqual} from 'es-toolkit';
import type {PermissionStatus} from '../../../app/services/permissions';
import {shifted, START_LINE} from '../../simulator/oval.ts';
import {PERMISSIONS} from '../standIns/permissions';
import {
  GRANDSTAND,
  type PhoneSettings,
  usePhoneSettings,
} from '../standIns/settings';

interface ChoiceProps<Name extends keyof PhoneSettings> {
  name: Name;
  label: string;
  options: Record<string, PhoneSettings[Name]>;
}

const STATUSES: Record<string, PermissionStatus> = {
  'Not asked yet': 'askable',
  Allowed: 'granted',
  Refused: 'blocked',
  'Not on this phone': 'unavailable',
};

const PLACES = {
  Grandstand: GRANDSTAND,
  'Start line': shifted(START_LINE, 40, -20),
  'Camp, 3 km away': shifted(START_LINE, -2100, -2100),
  'Dubai, 30 km away': {lat: 25.197, lng: 55.274},
  'No GPS signal': null,
};

const Choice = <Name extends keyof PhoneSettings>({
  name,
  label,
  options,
}: ChoiceProps<Name>) => {
  const value = usePhoneSettings(settings => settings[name]);

  return (
    <label>
      {label}
      <select
        value={findKey(options, option => isEqual(option, value))}
        onChange={({target}) => {
          usePhoneSettings.setState({[name]: options[target.value]});
        }}>
        {Object.keys(options).map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
};

const Controls = () => (
  <>
    <h2>Permissions</h2>
    {PERMISSIONS.map(name => (
      <Choice
        key={name}
        name={name}
        label={capitalize(name)}
        options={STATUSES}
      />
    ))}
    <Choice
      name="promptAnswer"
      label="When asked"
      options={{Allow: 'granted', Refuse: 'blocked'}}
    />
    <h2>Phone</h2>
    <Choice name="position" label="Where it is" options={PLACES} />
    <Choice
      name="largeText"
      label="Text size"
      options={{Normal: false, 'Large (1.5×)': true}}
    />
    <Choice
      name="mapTiles"
      label="Map tiles"
      options={{Load: true, Fail: false}}
    />
    <Choice
      name="voices"
      label="Voices"
      options={{Installed: true, None: false}}
    />
  </>
);

export default Controls;
