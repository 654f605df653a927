const OFFSET_PATTERN = /GMT([+-])(\d\d):(\d\d)/;

/**
 * Returns a function from an instant to the minutes that the IANA zone `timeZone` is ahead of UTC.
 * Only the server may call it, because phones lack named time zones.
 */
export function createZoneOffsetGetter(timeZone) {
  const { format } = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return instant => {
    const match = format(instant).match(OFFSET_PATTERN);
    if (!match) {
      return 0;
    }
    const [, sign, hours, minutes] = match;
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };
}
