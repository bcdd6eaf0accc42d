import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => ({
  name: 'GPS Orienteering',
  slug: 'gps-orienteering',
  scheme: 'gpsorienteering',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
});
