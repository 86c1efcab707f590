import { writeFileSync } from 'node:fs'
import { HARD_PHRASES, PHRASES } from './phrases'
import { train } from './train'

const weights = train([...PHRASES, ...HARD_PHRASES])
writeFileSync(
  new URL('../goal/scorer/weights.json', import.meta.url),
  `${JSON.stringify(weights, null, 2)}\n`,
)
console.log(`Wrote ${Object.keys(weights).length} weights.`)
