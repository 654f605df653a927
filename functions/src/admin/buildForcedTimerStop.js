import { createReader } from '../../domain/createReader.js';
import { createZoneOffsetGetter } from '../../domain/timeZones.js';
import { buildMemberTimerStop } from '../../domain/workHours/buildTimerStop.js';

/** Stops the timer of a member who can no longer see it, splitting days in the studio's time zone. */
export async function buildForcedTimerStop(source, uid) {
  const { timeZone } = await source.readDocument('organizations', source.orgId);
  const occurredAt = Date.now();
  const utcOffsetMinutes = createZoneOffsetGetter(timeZone)(occurredAt);
  return buildMemberTimerStop({ reader: createReader(source), occurredAt, utcOffsetMinutes }, uid);
}
