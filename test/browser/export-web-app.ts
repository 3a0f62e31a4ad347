import { exportExpoProject } from '../support/expo-export';
import { API_HOST, STORE_HOST } from '../support/web-app';

await exportExpoProject({
  projectDirectory: 'dev/mobile',
  platform: 'web',
  publicVariables: {
    EXPO_PUBLIC_API_URL: `http://${API_HOST}`,
    EXPO_PUBLIC_SANDBOX_STORE_URL: `http://${STORE_HOST}`,
  },
});
