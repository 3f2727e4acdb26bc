#!/usr/bin/env node
import { Command } from 'commander'
import { UsageError } from '@/utils/UsageError'
import { description, name, version } from '../../package.json'

const program = new Command(name).description(description).version(version).showHelpAfterError('Add --help for the options.')

// Each command loads its own code, so that neither waits for the other's libraries.
program.command('serve')
  .description('run the photo reader, on CTC_HOST and CTC_PORT')
  .option('--web <folder>', 'also serve this web export of the app')
  .action(async ({ web }: { web?: string }) => (await import('@/index')).serve(web))

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof UsageError ? error.message : error)
  process.exitCode = 1
})
