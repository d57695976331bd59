import {z} from 'zod';
import {SLOTS} from '../domain/slots';
import type {NotificationTarget} from '../services/notifications';

const targetSchema = z.discriminatedUnion('screen', [
  z.object({
    screen: z.enum(['map', 'joinRequests', 'checkIn', 'activeCheckIns']),
    clubId: z.string(),
  }),
  z.object({
    screen: z.enum(['stand', 'bookings']),
    clubId: z.string(),
    standId: z.string(),
    date: z.iso.date(),
    slot: z.enum(SLOTS),
  }),
]) satisfies z.ZodType<NotificationTarget>;

/** A silent refresh push has only `clubId`, and a local reminder only `target`. */
export const pushDataSchema = z
  .object({
    clubId: z.string(),
    notificationId: z.number(),
    target: targetSchema,
  })
  .partial()
  .catch({});
