import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3000;

/**
 * EXPO_PUBLIC_API_URL, which app.config.js requires of a release build. Without it, the API is on
 * the computer that serves the development bundle.
 */
export function getApiUrl() {
  const { extra, hostUri } = Constants.expoConfig;
  if (extra.apiUrl) return extra.apiUrl.replace(/\/+$/, '');
  if (!hostUri) throw new Error('EXPO_PUBLIC_API_URL is unset and Expo reported no hostUri');
  return `http://${hostUri.split(':')[0]}:${DEVELOPMENT_API_PORT}`;
}
