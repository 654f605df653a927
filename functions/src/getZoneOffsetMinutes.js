/** Minutes that the IANA zone `timeZone` is ahead of UTC at `instant`. */
export function getZoneOffsetMinutes(timeZone, instant) {
  const text = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }).format(
    instant,
  );
  const [, sign, hours, minutes] = text.match(/GMT([+-])(\d\d):(\d\d)/) ?? [text, '+', 0, 0];
  return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
}
