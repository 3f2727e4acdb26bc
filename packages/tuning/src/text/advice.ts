const BALANCE = 'With this tune, Mech. Balance should read %{balance}.'

/** A tune's notes, and what is wrong with typed input. */
export const ADVICE_TEXT = {
  NOTE_PI_RISES: 'Most parts raise the car’s PI, so watch its class.',
  NOTE_PI_HEADROOM: 'Most parts raise PI. Class %{piClass} ends at %{cap}, which leaves %{points} to spend.',
  NOTE_PI_AT_CAP: 'The car is at the top of class %{piClass} (%{cap}). Any more PI moves it up a class.',
  NOTE_RESHOOT: 'The car has changed. Take new shots of: %{pages}.',
  NOTE_OTHER_UNITS:
    'Your game shows %{seen}. If it has no %{unit}, shoot its %{pages} tab or switch Units in Settings.',
  NOTE_OTHER_SPRINGS: 'These values stay within the springs that are on the car. The style’s own would suit it better.',
  NOTE_WINGS_IF_ANY: 'Downforce is only for a wing or bumper that adjusts.',
  NOTE_FH5_DRIFT_BRAKES: 'For more front braking in a slide, try the balance toward Rear.',
  NOTE_MOVE_ACROSS_GRAPH: 'Move the final drive until top gear’s line ends %{percent}% of the way across the graph.',
  NOTE_MOVE_TO_END_TOP_GEAR: 'Move the final drive until top gear’s line on the graph ends at %{speed}.',
  NOTE_MOVE_TO_END_GEAR: 'Move the final drive until the line of gear %{gear} on the graph ends at %{speed}.',
  NOTE_STAY_ON_GRAPH: 'Stop sooner if that line gets nine tenths of the way across the graph.',
  NOTE_GEARS_ASSUMED: 'Six gears are assumed. If the car has more or fewer, shoot its Gearing tab.',
  NOTE_GEARS_UNCOUNTED: 'The gears stay as they are until their number is known. Shoot the end of their list.',
  NOTE_GEAR_NO_ROOM: 'Gear %{gear} at %{from} leaves no room for the other gears, so it goes to %{to}.',
  NOTE_KEPT_GEAR: 'To space the other gears around your gear %{gear}, give its ratio or shoot the Gearing tab.',
  NOTE_KEPT_FINAL_DRIVE: 'To gear the car around your final drive, shoot the Gearing tab with its graph.',
  NOTE_GEARING_FALLS_SHORT:
    'Gear %{gear} will end at %{speed} where this style wants %{wanted}. The open sliders go no further.',
  NOTE_SPARE_GEARS: 'Finish the pass in gear %{gear}. Shift again only at the limiter.',
  NOTE_SLIDE_SPEED: 'Slide in the lowest gear that reaches %{speed}.',
  NOTE_SLIDE_GEAR: 'Slide in gear %{gear}.',
  NOTE_TORQUE_GAP: 'Shifts drop below peak torque. A transmission with more gears closes the gap.',
  NOTE_EARLY_PEAK: 'Power peaks at %{rpm} rpm, well before the limiter. A lower final drive may add top speed.',
  NOTE_BALANCE: BALANCE,
  NOTE_BALANCE_AT_LIMITS: `${BALANCE} It stops short of %{wanted}, which would take extreme bars.`,
  NOTE_BALANCE_HELD: `${BALANCE} A locked or kept slider puts %{wanted} out of reach.`,
  NOTE_BALANCE_TAIL_HEAVY: `${BALANCE} It stops short of %{wanted}, as the car is tail-heavy.`,
  NOTE_BALANCE_NEEDS_SHOTS: 'To trim to Mech. Balance, shoot the Antiroll Bars and Springs tabs one after the other.',
  NOTE_CHECK_KNOB: '%{field}: check that the knob is %{knob}.',

  INPUT_MISSING: '%{field} is missing.',
  INPUT_NOT_A_NUMBER: '%{field} must be a number.',
  INPUT_NOT_WHOLE: '%{field} must be a whole number.',
  INPUT_AMBIGUOUS:
    '%{field} could be %{small} or %{large}. Type it without a thousands separator, or with fewer decimals.',
  INPUT_OUT_OF_RANGE: '%{field} must be from %{min} to %{max}.',
  INPUT_NOT_A_CHOICE: '%{field} must be one of: %{choices}.',
  INPUT_NOT_AN_OBJECT: '%{field} must be a JSON object.',
  INPUT_UNKNOWN_FIELD:
    '%{field} is unknown here. Sliders go under "values" and "units", with names such as springFront. '
    + '"bias" holds balance and stiffness.',
  INPUT_BEYOND_GEARS: '%{field} has a value, but "gears" says that the car has only %{gears}.',
  INPUT_STRIP_UNUSED: '%{field} is only for the dragCustom style.',
  INPUT_GEAR_ORDER: '%{field} must be lower than the gear before it, which is %{before}.',
  INPUT_NO_SUCH_GEAR: '%{field} is beyond the number of gears, which is %{gears}.',
  INPUT_ENDS_REVERSED: '%{field}: the left end must be lower than the right end.',
  INPUT_GEAR_NO_ROOM: '%{field} leaves no room for the other gears: each must be lower than the one before.',
  INPUT_ENDS_EXCLUDE: '%{field} is now %{value}, which is not between those ends.',
}
