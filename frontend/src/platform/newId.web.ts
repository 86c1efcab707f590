import { v4 } from 'uuid'

/** Browsers hide `crypto.randomUUID` from a page served over plain HTTP, as on a home network. `uuid` does without. */
export const newId = (): string => v4()
