import { mechBalanceOf } from '../build'
import { drawFigureRow } from '../chrome'
import { formatNumber } from '../look'
import type { Box } from '../pen'
import type { Scene } from '../scene'

const LINE_HEIGHT = 46
const TEXT_SCALE = 0.88

/** The speeds at which the game tests a car, and the length of a stop from the slowest. */
const TESTS = {
  mph: { slow: 60, fast: 100, cornering: 120, lengthUnit: 'ft', stopLength: 104 },
  'km/h': { slow: 97, fast: 161, cornering: 193, lengthUnit: 'm', stopLength: 31.7 },
}

type Line = string | [label: string, figure: string]

const panelLines = ({ look, build }: Scene): Line[] => {
  const { speedUnit, topSpeed } = build
  const { slow, fast, cornering, lengthUnit, stopLength } = TESTS[speedUnit]
  // No label records these figures. They follow the PI so that all of a car's tabs agree.
  const pace = 0.6 + build.piValue / 1500
  const figure = (value: number, decimals: number, unit = '') =>
    typeof topSpeed === 'string' ? topSpeed : `${formatNumber(look, value, decimals)} ${unit}`.trim()
  const balances: Line[] = [
    'Miscellaneous',
    ['Mech. Balance', figure(mechBalanceOf(build), 2)],
    ['Aero Balance', figure(0.4 * pace, 2)],
    ['Aero Efficiency', figure(0.74 * pace, 3)],
  ]
  return [
    'Braking Distance',
    [`${slow} ${speedUnit} - 0`, figure(stopLength / pace, 1, lengthUnit)],
    [`${fast} ${speedUnit} - 0`, figure(2.5 * stopLength / pace, 1, lengthUnit)],
    'Lateral Gs',
    [`${slow} ${speedUnit}`, figure(1.05 * pace, 2)],
    [`${cornering} ${speedUnit}`, figure(1.16 * pace, 2)],
    'Acceleration & Speed',
    [`0 - ${slow} ${speedUnit}`, figure(4.6 / pace ** 2, 3, 's')],
    [`0 - ${fast} ${speedUnit}`, figure(10.3 / pace ** 2, 3, 's')],
    ['Top Speed', figure(Number(topSpeed), 1, speedUnit)],
    ...build.game === 'fh6' ? balances : [],
  ]
}

/** The simulated figures on the left of every tab. */
export const drawPerformancePanel = (scene: Scene, box: Box) => {
  panelLines(scene).forEach((line, index) => {
    const row = { ...box, y: box.y + index * LINE_HEIGHT, height: LINE_HEIGHT }
    if (typeof line === 'string') {
      scene.pen.text(line, [row.x, row.y + LINE_HEIGHT / 2], {
        ink: scene.look.palette.highlight,
        scale: TEXT_SCALE,
        bold: true,
        maxWidth: row.width,
      })
    } else {
      drawFigureRow(scene, line, row, TEXT_SCALE)
    }
  })
}
