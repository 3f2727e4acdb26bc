export const dyno = {
  DYNO_ROOM: 'Dyno Room',
  DYNO_ROOM_HINT: 'Power curve, drag passes and crew chief',
  DYNO_TAB_POWER: 'Power',
  DYNO_TAB_PASSES: 'Passes',
  DYNO_TAB_CREW_CHIEF: 'Crew chief',
  DYNO_TAB_LAUNCH: 'Launch',
  DYNO_TAB_RACE: 'Race',
  DYNO_TAB_GEARING: 'Gearing',
  DYNO_ESTIMATES: 'Simulated over %{strip} on a virtual copy of your car, so times are estimates.',

  GAP_TITLE: 'Drive first',
  GAP_TITLE_MORE: 'Drive a little more',
  GAP_NO_DYNO:
    'Too little is measured with these parts. Record a run at full throttle, from a standstill up through the gears.',
  GAP_MISSING_GEAR: 'Record a run that pulls at full throttle in gear %{gear}, so that its ratio can be measured.',
  GAP_MISSING_REVS:
    'The dyno curve lacks some revs that a pass uses. Hold full throttle in third gear through %{revs}.',
  GAP_REV_RANGE: '%{min}–%{max} rpm',
  GAP_NO_PASS_TITLE: 'No drag pass yet',
  GAP_NO_PASS: 'Start a run with the car standing still, then launch and hold full throttle for %{strip}.',

  CHART_OF: 'Chart of %{y} against %{x}',
  AXIS_POWER: 'Power (%{unit})',
  AXIS_TORQUE: 'Torque (%{unit})',
  AXIS_SPEED: 'Speed (%{unit})',
  AXIS_DISTANCE: 'Distance (%{unit})',
  AXIS_REVS: 'Revs (rpm)',
  AXIS_TIME: 'Time (s)',
  AXIS_LEAD: 'Lead over current gears (s)',
  AXIS_THROTTLE: 'Throttle (%)',

  POWER_PEAK: 'Peak power',
  POWER_PEAK_TORQUE: 'Peak torque',
  POWER_AT_REVS: 'at %{rpm} rpm',
  POWER_ENGINE: 'Engine',
  POWER_WHEELS: 'At the wheels',
  POWER_NEEDS_LIMITER:
    'Hold one gear until the limiter cuts in, just once. Your tunes can then gear this car from its measured speeds.',
  POWER_METHOD:
    'From %{count} full-throttle samples. The engine line is the game\'s own figure. '
    + 'The wheel line is weight × acceleration × speed, with air drag and slope added back.',

  PASS_NEWER: 'Newer pass',
  PASS_OLDER: 'Older pass',
  PASS_PLACE: '%{when} · %{number} of %{total}',
  PASS_RESULT: '%{strip} in %{time}',
  PASS_YOURS: 'Your pass',
  PASS_SHIFTS_HELP: 'Each upright line is a shift, into the gear above it.',
  LOSS_HEADING: 'Where the time went',
  LOSS_LAUNCH: 'Launch',
  LOSS_SHIFTS: 'Shifts',
  LOSS_TOP_END: 'Top end',
  LOSS_HELP: 'Against about %{time} for the same car and gears, driven at their best.',

  CREW_CHIEF_NONE: 'Nothing left to find',
  CREW_CHIEF_NONE_HELP: 'No change to the open sliders is worth 0.01 s over %{strip}.',

  LAUNCH_THROTTLE: 'Your throttle',
  LAUNCH_LIMIT: 'Traction limit',
  LAUNCH_SPINNING: 'Spinning',
  LAUNCH_HELD_BACK: 'Holding back',
  LAUNCH_OTHER_BUILD: 'The car has changed since this pass, so today\'s traction limit says nothing about it.',
  LAUNCH_HELP: 'Follow the traction limit. Above it the tires spin, and below it they have more to give.',

  RACE_REAL: 'Your best pass',
  RACE_CURRENT: 'Virtual, current gears',
  RACE_PROPOSED: 'Virtual, crew chief\'s gears',
  RACE_AGAIN: 'Race again',

  GEARING_CURRENT: 'Current',
  GEARING_PROPOSED: 'Crew chief',
  GEARING_TIME: 'Time',
  GEARING_TRAP: 'At the line',
  GEAR_REACH: 'to %{speed}',
  GEAR_NOT_DRIVEN: 'Not driven',
  GEARING_KEEP: 'The crew chief finds no quicker gearing among the open sliders.',
  GEARING_SET_UP: 'Set up these gears',
}
