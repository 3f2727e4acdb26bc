export * from './carModel'
export { bestDriven, type Course, QUICK_SHIFT_S, shiftRpmOf } from './driver'
export { bestFinalDrive, bestFirstGear, bestGearing, bestGearSet, type TimedGearing, timeGearing } from './gearSearch'
export * from './simulator'
