/** A surface and the text on it. */
export interface Paint {
  fill: string
  ink: string
}

export interface Palette {
  backdrop: [top: string, bottom: string]
  panel: Paint
  /** Sub-headings on a panel, and the outline of the selected card. */
  highlight: string
  heading: Paint
  row: Paint
  selectedRow: Paint
  /** The filled part of a track, and a ring-shaped knob. */
  accent: string
  track: string
}

const paint = (fill: string, ink: string): Paint => ({ fill, ink })

export const PALETTES = {
  harbour: {
    backdrop: ['#16263c', '#16263c'],
    panel: paint('#0c1626', '#eef3fa'),
    highlight: '#ffb02e',
    heading: paint('#ffb02e', '#14100a'),
    row: paint('#f3f6fa', '#111c2c'),
    selectedRow: paint('#0c1626', '#ffffff'),
    accent: '#1f8fff',
    track: '#a9b3c1',
  },
  lagoon: {
    backdrop: ['#4cc4b0', '#1d5f6e'],
    panel: paint('#050607', '#ffffff'),
    highlight: '#c4f51a',
    heading: paint('#c4f51a', '#050607'),
    row: paint('#ffffff', '#050607'),
    selectedRow: paint('#050607', '#ffffff'),
    accent: '#f0148c',
    track: '#b4b4b4',
  },
  fiesta: {
    backdrop: ['#b98a62', '#3d3550'],
    panel: paint('#43264f', '#ffffff'),
    highlight: '#ffdd44',
    heading: paint('#2c1236', '#ffffff'),
    row: paint('#f6f4f7', '#35173f'),
    selectedRow: paint('#e8127c', '#ffffff'),
    accent: '#35173f',
    track: '#b9b4bd',
  },
  asphalt: {
    backdrop: ['#34363a', '#141517'],
    panel: paint('#232427', '#e4e4e4'),
    highlight: '#f0a830',
    heading: paint('#2a2c30', '#d0d0d0'),
    row: paint('#1c1d20', '#e4e4e4'),
    selectedRow: paint('#2f2a20', '#f7b84a'),
    accent: '#f2f2f2',
    track: '#5d6066',
  },
  midnight: {
    backdrop: ['#1b2a6b', '#090b22'],
    panel: paint('#121a40', '#dfe8ff'),
    highlight: '#43e0ff',
    heading: paint('#dfe8ff', '#121a40'),
    row: paint('#26336e', '#ffffff'),
    selectedRow: paint('#ffffff', '#121a40'),
    accent: '#19b4e0',
    track: '#7681b4',
  },
  paper: {
    backdrop: ['#e6e2d8', '#b9b6ae'],
    panel: paint('#fbfaf6', '#202020'),
    highlight: '#1c62b8',
    heading: paint('#303338', '#ffffff'),
    row: paint('#ffffff', '#202020'),
    selectedRow: paint('#ffe25a', '#202020'),
    accent: '#1c62b8',
    track: '#a8a8a8',
  },
  ember: {
    backdrop: ['#7a2a1c', '#20100e'],
    panel: paint('#3a3735', '#fff6ec'),
    highlight: '#ff9a52',
    heading: paint('#c8321e', '#ffffff'),
    row: paint('#4c4846', '#ffffff'),
    selectedRow: paint('#fff1de', '#26160f'),
    accent: '#ff7a2e',
    track: '#938d89',
  },
} satisfies Record<string, Palette>
