import { format } from 'node:util'

const warnings: string[] = []
for (const level of ['warn', 'error'] as const)
  console[level] = (...parts) => void warnings.push(format(...parts))

afterEach(() => expect(warnings.splice(0)).toEqual([]))
