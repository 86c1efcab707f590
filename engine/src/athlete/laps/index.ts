export * from './efforts'
export * from './verdict'
export * from './words'
