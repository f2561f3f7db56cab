import { tabStack } from '../_components/tab-stack';
import ActivityScreen from '../activity';
import PreAccessScreen from '../pre-access';
import HomeScreen from '.';

export default tabStack('HomeTab', {
  Home: HomeScreen,
  PreAccess: PreAccessScreen,
  Activity: ActivityScreen,
});
