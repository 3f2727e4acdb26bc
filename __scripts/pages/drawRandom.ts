import { PAGE_TYPES, type PageType } from '@ctc/contract'
import { Option, program } from 'commander'
import { drawRandomFolder } from './randomFolder'

void program
  .name('npm run pages --')
  .description('Draws pages of random cars in random looks, with their truth in labels.json.')
  .argument('<folder>')
  .option('--seed <number>', 'the same seed draws the same pages', Number, 1)
  .option('--sets <number>', 'pages of each type', Number, 5)
  .addOption(new Option('--only <types...>', 'page types to draw').choices(PAGE_TYPES))
  .action((folder: string, { seed, sets, only }: { seed: number, sets: number, only?: PageType[] }) =>
    drawRandomFolder(folder, seed, sets, only),
  )
  .parseAsync()
