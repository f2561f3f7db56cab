import { onDemand } from '../_components/on-demand';
import { tabStack } from '../_components/tab-stack';

export default tabStack('AdminTab', {
  ...onDemand('Admin', 'Settings', 'Audit', 'People', 'Person', 'PersonForm', 'PeopleImport'),
  ...onDemand('FollowUps', 'FollowUp', 'FatigueOverview', 'Board', 'AccessLog', 'Inside'),
  ...onDemand('AdminCourses', 'AdminCourse', 'AdminCourseForm', 'AdminRoutes', 'AdminRouteForm'),
  ...onDemand('AdminTrips', 'AdminTrip', 'AdminTripForm', 'AdminSurveys', 'AdminSurvey', 'AdminSurveyForm'),
  ...onDemand('VehicleApprovals', 'VehicleReview', 'Tickets', 'TicketReview'),
  ...onDemand('DeletionRequests', 'DeletionReview'),
});
