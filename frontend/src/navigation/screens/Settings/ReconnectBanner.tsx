// PENDING(sync)
export function ReconnectBanner(): null {
  return null
}
