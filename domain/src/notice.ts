import { z } from 'zod';
import { instant } from './fields';

/** The kinds that only admins get. Each opens a follow-up. */
export const followUpKinds = ['fatigue_high', 'declaration_referred'] as const;
const bookingKinds = ['course_cancelled', 'trip_cancelled', 'course_changed', 'trip_changed'] as const;
export const noticeKinds = [...followUpKinds, 'fatigue_seen', ...bookingKinds] as const;
export type NoticeKind = (typeof noticeKinds)[number];

export const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum(noticeKinds),
  /** The record that it is about. */
  subjectId: z.string(),
  /** Whom or what it names. For the inbox only, never for a lock screen or an e-mail. */
  about: z.string().nullable(),
  reminder: z.boolean(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeFeedSchema = z.object({
  /** Changes whenever the inbox does. */
  version: z.string(),
  unread: z.number(),
  /** The newest unread notices. */
  items: z.array(noticeSchema),
});
export type NoticeFeed = z.infer<typeof noticeFeedSchema>;
