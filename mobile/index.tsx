import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { parseReleaseApiUrl } from './src/api/api-url';
import { Root } from './src/Root';
import type { Services } from './src/services/services';

const services: Services = {
  apiUrl: parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  billing: null,
};

registerRootComponent(() => <Root services={services} />);
