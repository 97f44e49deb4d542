import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { id, instant, itemsOf } from './fields';

export const NOTIFICATION_KINDS = ['registration', 'seating', 'chat', 'newTournaments'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const notification = z.object({
  id: z.int(),
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  tournamentId: id,
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;

export const notificationEndpoints = {
  'GET /me/notifications': {
    summary: 'Your notifications, latest first',
    access: 'signedIn',
    reply: itemsOf(notification),
  },
} satisfies Endpoints;
