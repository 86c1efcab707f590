// npm runs this before it packs or installs the package, and also after every install inside the checkout.
import { realpathSync } from 'node:fs'
import { relative } from 'node:path'
import { buildPackage } from './lib/bundle.mjs'
import { ROOT } from './lib/programs.mjs'

const { INIT_CWD = ROOT, npm_command: command, npm_config_global: isGlobal } = process.env
const isInsideCheckout = !relative(realpathSync(ROOT), realpathSync(INIT_CWD)).startsWith('..')

if (!isInsideCheckout || isGlobal === 'true' || command === 'pack' || command === 'publish')
  await buildPackage()
