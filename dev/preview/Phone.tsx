import {useLayoutEffect} from 'react';
import App from '../../app/App';
import {rootNavigator} from '../../app/navigation/routes';
import {standIns} from './standIns';
import Banners from './standIns/Banners';
import {enlargeText} from './standIns/largeText';
import './standIns/remote';
import {usePhoneSettings} from './standIns/settings';

// Lets a benchmark, or the browser's console, open any screen.
Object.assign(window, {rootNavigator});

// Served from source, a screen that was never opened could not be fetched offline.
if (import.meta.env.DEV) {
  Object.values(import.meta.glob('../../app/screens/*')).forEach(
    load => void load(),
  );
}

const Phone = () => {
  const largeText = usePhoneSettings(settings => settings.largeText);

  useLayoutEffect(() => (largeText ? enlargeText() : undefined), [largeText]);

  return (
    <>
      <App services={standIns} />
      <Banners />
    </>
  );
};

export default Phone;
