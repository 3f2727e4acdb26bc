import { subMinutes } from 'date-fns'
import { formatSeconds, formatTime, shownGapMs } from '@/utils/times'
import { needsPurchase } from '@/utils/trial'

test('a time reads the same before and after it is stored', () => {
  expect([formatSeconds(11.7246), formatTime(11_725), formatTime(119_996)]).toEqual(['11.73 s', '11.73 s', '2:00.00'])
})

test('a gap is the difference of the times as printed', () => {
  expect([18_574, 18_126, shownGapMs(18_574, 18_126)].map(formatTime)).toEqual(['18.57 s', '18.13 s', '0.44 s'])
})

test('the trial locks at 72 hours, to the minute', () => {
  const isLockedAfter = (minutes: number) =>
    needsPurchase({ trialStart: subMinutes(new Date(), minutes), unlocked: false, restoredAt: null })
  expect([72 * 60 - 1, 72 * 60 + 1].map(isLockedAfter)).toEqual([false, true])
})
