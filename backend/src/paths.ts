import path from 'node:path'

// This file and the packed bundle both sit one folder below backend/, so the same paths serve both.
export const SAMPLES_DIR = path.join(__dirname, '../../mobile/assets/samples')

// A thread starts from a file of its own, so these are shipped beside the bundle.
export const HEIC_WORKER_FILE = path.join(__dirname, '../src/reader/image/heicWorker.mjs')
export const NETWORK_WORKER_FILE = path.join(__dirname, '../src/reader/ocr/networkWorker.mjs')
