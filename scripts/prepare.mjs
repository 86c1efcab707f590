// npm runs this before it packs or installs the package, and also after every install inside the checkout.
import { realpathSync } from 'node:fs'
import { relative } from 'node:path'
import { buildPackage } from './lib/bundle.mjs'
import { ROOT } from './lib/programs.mjs'

const { INIT_CWD = ROOT, npm_command: command, npm_config_global: isGlobal } = process.env
const isInsideCheckout = !relative(realpathSync(ROOT), realpathSync(INIT_CWD)).startsWith('..')

// To prepare a git package, npm runs an install in a temporary clone, marked by this variable. That install
// inherits --global, and so replaces the package's folder with a link to the clone, which is then deleted.
const isTemporaryClone = Boolean(process.env._PACOTE_NO_PREPARE_)
if (isTemporaryClone && isGlobal === 'true' && process.env.npm_config_install_links !== 'true') {
  console.error('npm cannot install this package globally from git without --install-links. Add that option.')
  process.exit(1)
}

if (!isInsideCheckout || isGlobal === 'true' || command === 'pack' || command === 'publish')
  await buildPackage()
