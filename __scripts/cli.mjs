// `npm run serve` and `npm run tune`.
import { runCli } from './setup/bundle.mjs'

await runCli(process.argv.slice(2))
