import { readFileSync, writeFileSync } from 'node:fs'
import { templatesOf } from '../src/library/bundle'
import { FAMILY_SOURCE } from '../src/library/families'
import { compileLibrary } from '../src/library/families/compile'
import { publishedLine } from '../src/library/testing/signature'

const bundleFile = new URL('../src/library/library.json', import.meta.url)
const idsFile = new URL('../src/library/families/published-ids.txt', import.meta.url)

const bundle = compileLibrary(FAMILY_SOURCE)
// A line for each family, session and exercise keeps the file small and its diffs readable.
const json = JSON.stringify(bundle).replace(/\{"family":|(?<=[[,])\{"name":|"[\w-]+":\{"name":/g, '\n$&')
writeFileSync(bundleFile, `${json}\n`)

// Lines are only ever added: athletes' plans refer to the ids, and a test fails if one goes or gets other work.
const ids = bundle.families.flatMap(templatesOf).map(publishedLine)
const published = readFileSync(idsFile, 'utf8').split('\n').filter(Boolean)
writeFileSync(idsFile, `${[...new Set([...published, ...ids])].sort().join('\n')}\n`)

console.log(`Wrote ${ids.length} sessions in ${bundle.families.length} families.`)
