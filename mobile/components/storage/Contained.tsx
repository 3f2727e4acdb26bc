import type { ComponentProps, ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import DamagedCard from './DamagedCard'

interface ContainedProps extends ComponentProps<typeof DamagedCard> {
  children: ReactNode
}

/** Draws one stored thing among others. If that throws, the thing shows as damaged and the screen lives on. */
const Contained = ({ children, ...card }: ContainedProps) => (
  <ErrorBoundary fallback={<DamagedCard {...card} />} resetKeys={[card.thing.id]}>{children}</ErrorBoundary>
)

export default Contained
