import { TUNING_TEXT } from '@ctc/tuning'
import { capture } from './capture'
import { common } from './common'
import { drive } from './drive'
import { garage } from './garage'

export const en = { ...TUNING_TEXT, ...common, ...garage, ...capture, ...drive }
