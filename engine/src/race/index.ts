export * from './efforts'
export * from './forecast'
export * from './goalPace'
