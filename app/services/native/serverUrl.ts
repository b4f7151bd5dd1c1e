import Config from 'react-native-config';

const refusal = (rule: string) =>
  new Error(`SERVER_URL ${rule}. Set it in app/.env and build the app again.`);

export const readServerUrl = (): string => {
  const url = Config.SERVER_URL?.trim().replace(/\/+$/, '');
  if (!url) {
    throw refusal('is missing');
  }
  if (!/^https?:\/\/[^\s/?#]+[^\s?#]*$/.test(url)) {
    throw refusal('must be an address such as https://api.example.com');
  }
  if (!__DEV__ && !url.startsWith('https:')) {
    throw refusal('must start with https:// in a release build');
  }
  return url;
};
