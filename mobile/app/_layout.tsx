import { RootNavigator } from '../src/navigation/RootNavigator';

export default RootNavigator;
