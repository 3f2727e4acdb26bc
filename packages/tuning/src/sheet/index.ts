export { type SheetLine, sheetLines, shortKnobText } from './lines'
export { type SharedTune, sharedText } from './sharedText'
