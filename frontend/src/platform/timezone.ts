const ZONE_NAME = /^(UTC|(?!Etc\/Unknown)[A-Za-z]+(\/[\w+-]+)+)$/

/** A device that is set to a bare offset reports no IANA name, which the server needs. It gets the nearest hour's. */
export function zoneName(reported: string | undefined, minutesBehindUtc: number): string {
  if (reported && ZONE_NAME.test(reported)) return reported
  // The Etc zones count westwards, as `getTimezoneOffset` does.
  const hours = Math.round(minutesBehindUtc / 60)
  return hours === 0 ? 'UTC' : `Etc/GMT${hours > 0 ? '+' : ''}${hours}`
}

export function deviceTimezone(): string {
  return zoneName(Intl.DateTimeFormat().resolvedOptions().timeZone, new Date().getTimezoneOffset())
}
