// Draws the app's icon and splash mark: three sliders inside a viewfinder.
import path from 'node:path'
import sharp from 'sharp'
import { colors } from '../mobile/config/theme.config'

const SIZE = 1024
const KNOBS = [{ y: 37, x: 58 }, { y: 50, x: 40 }, { y: 63, x: 52 }]

const slider = ({ x, y }: { x: number, y: number }) =>
  `<path d="M31 ${y}H${x - 5}"/><path d="M${x + 5} ${y}H69" opacity="0.55"/><circle cx="${x}" cy="${y}" r="4"/>`

const corner = (turn: number) => `<path d="M19 32V24q0-5 5-5h8" transform="rotate(${turn * 90} 50 50)"/>`

const drawing = (viewBox: string, ground: string) => Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="${viewBox}">
    <rect width="100" height="100" fill="${ground}"/>
    <g fill="none" stroke="${colors.onColor}" stroke-width="3.6" stroke-linecap="round">
      ${[0, 1, 2, 3].map(corner).join('')}${KNOBS.map(slider).join('')}
    </g>
  </svg>`,
)

const save = (svg: Buffer, name: string) =>
  sharp(svg)
    .png({ palette: true })
    .toFile(path.join(__dirname, '../mobile/assets', name))

void save(drawing('0 0 100 100', colors.primary), 'icon.png')
// Android masks the outer third of an adaptive icon, hence the margin.
void save(drawing('-22 -22 144 144', 'none'), 'mark.png')
