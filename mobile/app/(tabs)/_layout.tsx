import { TabNavigator } from '../../src/navigation/TabNavigator';

export default TabNavigator;
