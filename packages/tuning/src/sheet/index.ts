export { type SheetLine, sheetLines, shortKnobText } from './lines'
