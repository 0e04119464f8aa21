import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Spinlight',
  slug: 'spinlight',
  scheme: 'spinlight',
  version: '1.0.0',
  orientation: 'default',
  ios: { bundleIdentifier: 'app.spinlight', supportsTablet: true },
  android: { package: 'app.spinlight' },
};

export default config;
