#!/usr/bin/env node
import { InputError, TUNE_STYLES } from '@ctc/tuning'
import { Command, CommanderError, Option } from 'commander'
import { tune } from '@/terminal/tuneCommand'
import { lacksAllocatorSettings, rerunWithAllocatorSettings } from '@/utils/allocator'
import { UsageError } from '@/utils/UsageError'
import { watchOutput } from '@/utils/watchOutput'
import { description, name, version } from '../../package.json'

const program = new Command(name)
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help for the options.')
  // Exiting at once after the help would hide a failure to print it.
  .exitOverride()

program.command('tune')
  .description('print the values to change, from photos, a typed car or both; with neither, from the sample pages')
  .argument('[photos...]', 'the stats page and any tuning pages, in any order, or folders of them')
  .option('--style <style>', TUNE_STYLES.join(', '), 'balanced')
  .option('--strip <metres>', 'the length of the strip, for dragCustom')
  .option('--car <file>', 'a JSON file with the car\'s figures and values, which win over the photos')
  .option('--metric', 'use metric units where the photos and the file show none')
  .option('--json', 'print JSON in place of the table')
  .addOption(new Option('--sheet', 'print every value and part, to paste into Discord or a forum').conflicts('json'))
  .action(tune)

// These two load their code when they run, so that a typed car's tune waits for neither the reader nor the server.
program.command('read')
  .description('print what the reader makes of one photo, as JSON')
  .argument('<photo>', 'a photo or a screenshot of any of the ten pages')
  .option('--explain <file>', 'also save the straightened photo as a PNG, with all that was found marked on it')
  .action(async (photo: string, options: { explain?: string }) =>
    (await import('@/terminal/readCommand')).read(photo, options))

program.command('serve')
  .description('run the photo reader, on CTC_HOST and CTC_PORT')
  .option('--web <folder>', 'also serve this web export of the app')
  .action(async ({ web }: { web?: string }) =>
    lacksAllocatorSettings() ? rerunWithAllocatorSettings(__filename) : (await import('@/index')).serve(web))

watchOutput()
program.parseAsync().catch((error: unknown) => {
  if (error instanceof CommanderError) {
    process.exitCode ||= error.exitCode
    return
  }
  console.error(error instanceof UsageError || error instanceof InputError ? error.message : error)
  process.exitCode = 1
})
