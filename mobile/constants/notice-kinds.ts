import type { NoticeKind } from '@workplace/domain/notice';
import type { Role } from '@workplace/domain/person';
import type { IconName } from '@/components/ui/icon';
import type { ScreenName } from './routes';
import type { Tone } from './theme';

/** Profile has a switch for each, shown to those with its role. */
export const noticeTopics = {
  health: 'admin',
  fatigue: 'employee',
  courses: 'employee',
  buses: 'employee',
} as const satisfies Record<string, Role>;
export type NoticeTopic = keyof typeof noticeTopics;

export const noticeLooks = {
  fatigue_high: { icon: 'warning', tone: 'bad', opens: 'FollowUp', topic: 'health' },
  declaration_referred: { icon: 'medkit', tone: 'bad', opens: 'FollowUp', topic: 'health' },
  fatigue_seen: { icon: 'eye', tone: 'info', opens: 'FatigueResult', topic: 'fatigue' },
  course_cancelled: { icon: 'school', tone: 'caution', opens: 'Course', topic: 'courses' },
  course_changed: { icon: 'school', tone: 'info', opens: 'Course', topic: 'courses' },
  trip_cancelled: { icon: 'bus', tone: 'caution', opens: 'Trip', topic: 'buses' },
  trip_changed: { icon: 'bus', tone: 'info', opens: 'Trip', topic: 'buses' },
} as const satisfies Record<
  NoticeKind,
  { icon: IconName; tone: Tone; opens: ScreenName; topic: NoticeTopic }
>;

/** A newer server may send a kind that this release has not heard of. */
export function isKnownNotice({ kind }: { kind?: string }): boolean {
  return kind !== undefined && kind in noticeLooks;
}
