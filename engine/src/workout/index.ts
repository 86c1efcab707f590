export * from './fit'
export * from './sessionSteps'
