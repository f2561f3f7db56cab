import { onDemand } from '../_components/on-demand';
import { tabStack } from '../_components/tab-stack';
import FatigueScreen from '../fatigue';
import FatigueFormScreen from '../fatigue/form';
import FatigueResultScreen from '../fatigue/result';
import PreAccessScreen from '../pre-access';
import HomeScreen from '.';

export default tabStack('HomeTab', {
  Home: HomeScreen,
  PreAccess: PreAccessScreen,
  Fatigue: FatigueScreen,
  FatigueForm: FatigueFormScreen,
  FatigueResult: FatigueResultScreen,
  ...onDemand('Activity', 'Surveys', 'Survey', 'Vehicles', 'VehicleForm'),
  ...onDemand('Courses', 'Course', 'Buses', 'Trip', 'Bookings'),
});
