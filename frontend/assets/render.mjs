// Renders the app's icons from mark.svg: node frontend/assets/render.mjs <path to Chromium>
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { chromium } from 'playwright-core'

const here = (name) => join(import.meta.dirname, name)
const mark = readFileSync(here('mark.svg'), 'utf8')
const browser = await chromium.launch({ executablePath: process.argv[2] })
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } })

await page.setContent(`<body style="margin:0">${mark}</body>`)
await page.screenshot({ path: here('mark.png'), omitBackground: true })

await page.setContent(`<body style="margin:0;background:#1E7B34"><div style="scale:1.3">${mark}</div></body>`)
await page.screenshot({ path: here('icon.png') })
await browser.close()
