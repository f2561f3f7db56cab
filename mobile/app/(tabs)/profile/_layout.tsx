import { tabStack } from '../_components/tab-stack';
import ProfileScreen from '.';

export default tabStack('ProfileTab', { Profile: ProfileScreen });
