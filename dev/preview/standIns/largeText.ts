import {Dimensions} from 'react-native';

const FONT_SCALE = 1.5;

const measureWindowAgain = () =>
  visualViewport?.dispatchEvent(new Event('resize'));

/** A phone's large text, which react-native-web lacks, until the returned function is called. */
export const enlargeText = (): (() => void) => {
  const scaling = Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = FONT_SCALE;
  });
  document.body.style.setProperty('--font-scale', String(FONT_SCALE));
  document.body.classList.add('large-text');
  measureWindowAgain();

  return () => {
    scaling.remove();
    document.body.classList.remove('large-text');
    measureWindowAgain();
  };
};
