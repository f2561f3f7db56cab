import { lazy } from 'react';
import { tabStack } from '../_components/tab-stack';

// Loaded on demand: most people never see these.
export default tabStack('AdminTab', {
  Admin: lazy(() => import('.')),
  FollowUps: lazy(() => import('./follow-ups')),
  FollowUp: lazy(() => import('./follow-ups/review')),
  FatigueOverview: lazy(() => import('./fatigue')),
  Board: lazy(() => import('./gate')),
  AccessLog: lazy(() => import('./gate/access-log')),
  Inside: lazy(() => import('./gate/inside')),
  Settings: lazy(() => import('./settings')),
  Audit: lazy(() => import('./audit')),
});
