// PENDING(adapt)
export function CheckinCard(_props: { date: string }): null {
  return null
}
