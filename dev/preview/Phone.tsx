import {useLayoutEffect} from 'react';
import App from '../../app/App';
import {standIns} from './standIns';
import Banners from './standIns/Banners';
import './standIns/remote';
import {usePhoneSettings} from './standIns/settings';

const Phone = () => {
  const largeText = usePhoneSettings(settings => settings.largeText);

  useLayoutEffect(() => {
    document.body.classList.toggle('large-text', largeText);
  }, [largeText]);

  return (
    <>
      <App services={standIns} />
      <Banners />
    </>
  );
};

export default Phone;
