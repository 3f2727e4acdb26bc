export { mergeReadouts } from './merge'
export { editField, type FieldReview, reviewFields } from './review'
export type * from './types'
