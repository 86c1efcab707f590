// PENDING(adapt)
export function HealthBanner(): null {
  return null
}
