import path from 'node:path'

// This file and the packed bundle both sit one folder below backend/, so the same paths serve both.
export const CAR_LISTS_DIR = path.join(__dirname, '../assets/cars')
export const SAMPLES_DIR = path.join(__dirname, '../../mobile/assets/samples')
