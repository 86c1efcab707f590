import { writeFileSync } from 'node:fs'
import { dataFile } from '../data'
import { allTopics } from '../topics/table'
import { HARD_PHRASES, PHRASES } from './phrases'
import { train } from './train'
import { trainTopics } from './trainTopics'

const model = trainTopics(allTopics())
writeFileSync(dataFile('likeness.json'), `${JSON.stringify(model).replaceAll('],"', '],\n"')}\n`)
console.log(`Learned ${allTopics().length} topics.`)

const weights = train([...PHRASES, ...HARD_PHRASES])
writeFileSync(
  new URL('../goal/scorer/weights.json', import.meta.url),
  `${JSON.stringify(weights, null, 2)}\n`,
)
console.log(`Wrote ${Object.keys(weights).length} weights for the goal time.`)
