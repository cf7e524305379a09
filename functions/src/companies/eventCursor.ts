import { deriveId } from '../core/ids';

/** The latest provider event applied to a value. Several events can share one `occurredAt`. */
export interface EventCursor {
  occurredAt: string;
  eventIds: string[];
}

/** Returns the cursor after `event`, or null when the event is a duplicate or is older than `cursor`. */
export function advanceCursor(
  cursor: EventCursor | null | undefined,
  event: { occurredAt: string },
): EventCursor | null {
  const occurredAt = new Date(event.occurredAt).toISOString();
  const eventId = deriveId('event', JSON.stringify({ ...event, occurredAt }));
  if (!cursor || occurredAt > cursor.occurredAt) return { occurredAt, eventIds: [eventId] };
  if (occurredAt < cursor.occurredAt || cursor.eventIds.includes(eventId)) return null;
  return { occurredAt, eventIds: [...cursor.eventIds, eventId] };
}
