import { z } from 'zod';
import { instant } from './fields';
import { denialReasons, directions } from './gate';

export const activityTypes = ['access', 'booking', 'declaration', 'survey', 'fatigue'] as const;
export type ActivityType = (typeof activityTypes)[number];

export const activityItemSchema = z.object({
  id: z.string(),
  at: instant,
  type: z.enum(activityTypes),
  /** How it ended: a scan's result, a declaration's outcome, a fatigue level or a booking's status. */
  result: z.string().nullable(),
  /** The checkpoint, course, route or survey. */
  title: z.string().nullable(),
  direction: z.enum(directions).nullable(),
  reason: z.enum(denialReasons).nullable(),
});
export type ActivityItem = z.infer<typeof activityItemSchema>;
