/** react-native-web's AppState follows the page's visibility. */
export const setForeground = (foreground: boolean) => {
  if (foreground) {
    Reflect.deleteProperty(document, 'visibilityState');
  } else {
    Object.defineProperty(document, 'visibilityState', {
      value: 'hidden',
      configurable: true,
    });
  }
  document.dispatchEvent(new Event('visibilitychange'));
};
