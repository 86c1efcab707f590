/** A browser allows it only after a tap on the page, and Safari never. */
export function vibrate(times: number): void {
  if (navigator.userActivation?.hasBeenActive)
    navigator.vibrate?.(Array.from({ length: times }, () => [400, 200]).flat())
}
