export { default as textOf } from './plain/Text'
export { default as viewOf } from './plain/View'
