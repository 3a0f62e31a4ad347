import { RootNavigator } from '../src/navigation/RootNavigator';

export default RootNavigator;
export { CrashScreen as ErrorBoundary } from '../src/navigation/CrashScreen';
