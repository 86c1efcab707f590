import { config } from 'zod'

// Zod would try `new Function` at its first schema, which the page's content policy forbids and reports.
config({ jitless: true })
