import type { Role } from '@workplace/domain/person';
import type { IconName } from '@/components/ui/icon';

export const tabs = {
  HomeTab: { label: 'home', icon: 'grid', role: 'employee', first: 'Home' },
  CredentialTab: { label: 'credential', icon: 'qr-code', role: 'employee', first: 'Credential' },
  GuardTab: { label: 'guard', icon: 'scan', role: 'guard', first: 'Scan' },
  AdminTab: { label: 'admin', icon: 'briefcase', role: 'admin', first: 'Admin' },
  ProfileTab: { label: 'profile', icon: 'person', role: null, first: 'Profile' },
} as const satisfies Record<string, { label: string; icon: IconName; role: Role | null; first: string }>;
export type TabName = keyof typeof tabs;

/** Stands for the id in the address of a form that makes a record. */
export const NEW = 'new';

/** Each screen's tab (null for one that opens over any tab), and its address in the web build. */
export const screens = {
  Home: ['HomeTab', 'home'],
  PreAccess: ['HomeTab', 'pre-access'],
  Fatigue: ['HomeTab', 'fatigue'],
  FatigueForm: ['HomeTab', 'fatigue/new'],
  FatigueResult: ['HomeTab', 'fatigue/results/:id'],
  Activity: ['HomeTab', 'activity'],
  Surveys: ['HomeTab', 'surveys'],
  Survey: ['HomeTab', 'surveys/:id'],
  Courses: ['HomeTab', 'courses'],
  Course: ['HomeTab', 'courses/:id'],
  Buses: ['HomeTab', 'buses'],
  Trip: ['HomeTab', 'buses/:id'],
  Bookings: ['HomeTab', 'bookings'],
  Vehicles: ['HomeTab', 'vehicles'],
  VehicleForm: ['HomeTab', 'vehicles/:id'],
  Credential: ['CredentialTab', 'credential'],
  Scan: ['GuardTab', 'guard'],
  Admin: ['AdminTab', 'admin'],
  FollowUps: ['AdminTab', 'admin/follow-ups'],
  FollowUp: ['AdminTab', 'admin/follow-ups/:id'],
  FatigueOverview: ['AdminTab', 'admin/fatigue'],
  Board: ['AdminTab', 'admin/today'],
  AccessLog: ['AdminTab', 'admin/access-log'],
  Inside: ['AdminTab', 'admin/inside'],
  Settings: ['AdminTab', 'admin/settings'],
  Audit: ['AdminTab', 'admin/audit'],
  AdminCourses: ['AdminTab', 'admin/courses'],
  AdminCourse: ['AdminTab', 'admin/courses/:id'],
  AdminCourseForm: ['AdminTab', 'admin/courses/:id/edit'],
  AdminRoutes: ['AdminTab', 'admin/routes'],
  AdminRouteForm: ['AdminTab', 'admin/routes/:id/edit'],
  AdminTrips: ['AdminTab', 'admin/trips'],
  AdminTrip: ['AdminTab', 'admin/trips/:id'],
  AdminTripForm: ['AdminTab', 'admin/trips/:id/edit'],
  AdminSurveys: ['AdminTab', 'admin/surveys'],
  AdminSurvey: ['AdminTab', 'admin/surveys/:id'],
  AdminSurveyForm: ['AdminTab', 'admin/surveys/:id/edit'],
  VehicleApprovals: ['AdminTab', 'admin/vehicles'],
  VehicleReview: ['AdminTab', 'admin/vehicles/:id'],
  Tickets: ['AdminTab', 'admin/tickets'],
  TicketReview: ['AdminTab', 'admin/tickets/:id'],
  DeletionRequests: ['AdminTab', 'admin/deletion-requests'],
  DeletionReview: ['AdminTab', 'admin/deletion-requests/:id'],
  People: ['AdminTab', 'admin/people'],
  PeopleImport: ['AdminTab', 'admin/import-people'],
  Person: ['AdminTab', 'admin/people/:id'],
  PersonForm: ['AdminTab', 'admin/people/:id/edit'],
  Profile: ['ProfileTab', 'profile'],
  Passkeys: ['ProfileTab', 'passkeys'],
  Support: ['ProfileTab', 'support'],
  TicketForm: ['ProfileTab', 'support/new'],
  Outbox: [null, 'outbox'],
  Notices: [null, 'notices'],
} as const satisfies Record<string, readonly [TabName | null, string]>;
export type ScreenName = keyof typeof screens;

export type ScreensOf<Tab extends TabName | null> = {
  [Name in ScreenName]: (typeof screens)[Name][0] extends Tab ? Name : never;
}[ScreenName];

/** The arguments of a screen are those in its address: an id, or none. */
export type ScreenArgs<Name extends ScreenName> = (typeof screens)[Name][1] extends `${string}:id${string}`
  ? [id: string]
  : [];
