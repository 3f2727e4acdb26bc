import { TUNING_TEXT } from '@ctc/tuning'
import { capture } from './capture'
import { common } from './common'
import { drive } from './drive'
import { dyno } from './dyno'
import { garage } from './garage'
import { lunchRun } from './lunchRun'
import { plan } from './plan'
import { review } from './review'
import { storage } from './storage'
import { verdict } from './verdict'
import { versions } from './versions'

export const en = {
  ...TUNING_TEXT,
  ...common,
  ...storage,
  ...garage,
  ...plan,
  ...capture,
  ...review,
  ...drive,
  ...verdict,
  ...versions,
  ...dyno,
  ...lunchRun,
}
