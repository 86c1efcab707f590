/** The minutes in an ISO 8601 time's offset. Undefined for one that ends in Z or has none. */
export function utcOffsetOf(time: string): number | undefined {
  const [, sign, hours, minutes] = /([+-])(\d\d):?(\d\d)\s*$/.exec(time) ?? []
  return sign ? Number(`${sign}1`) * (60 * Number(hours) + Number(minutes)) : undefined
}
