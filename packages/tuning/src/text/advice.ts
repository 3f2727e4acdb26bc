/** A tune's notes, and what is wrong with typed input. */
export const ADVICE_TEXT = {
  NOTE_PI_RISES: 'Most parts raise the car’s PI, so watch its class.',
  NOTE_PI_HEADROOM: 'Most parts raise the car’s PI. Class %{piClass} ends at %{cap}, which leaves %{points} to spend.',
  NOTE_PI_AT_CAP:
    'The car is at the top of class %{piClass} (%{cap}), so any part that raises its PI moves it up a class.',
  NOTE_RESHOOT: 'The car has changed. Take new shots of: %{pages}.',
  NOTE_NOT_SHOT: 'Not shot yet: %{pages}. There the tune gives every value to set, so skip any slider with a padlock.',
  NOTE_OTHER_SPRINGS:
    'These values stay within the springs that are on the car. The style’s own springs would suit it better.',
  NOTE_FH5_BRAKES: 'Players report that Forza Horizon 5 labels brake balance backward, so it stays at 50%.',
  NOTE_FH5_DRIFT_BRAKES:
    'Players report that Forza Horizon 5 labels brake balance backward, so it stays at 50%. '
    + 'For more front braking in a slide, try it toward Rear.',
  NOTE_MOVE_TO_END_TOP_GEAR: 'Move the final drive until top gear’s line on the graph ends at %{speed}.',
  NOTE_MOVE_TO_END_GEAR: 'Move the final drive until the line of gear %{gear} on the graph ends at %{speed}.',
  NOTE_SHOOT_GEARING: 'For an exact final drive, shoot the Gearing tab with its graph.',
  NOTE_GEARS_FIRST: 'Set the gears before the final drive. For its exact value, shoot the Gearing tab with its graph.',
  NOTE_KEPT_FINAL_DRIVE:
    'This style wants its last gear to end at %{wanted}. To gear for that around your final drive, shoot the Gearing '
    + 'tab with its graph.',
  NOTE_GEARING_FALLS_SHORT:
    'Gear %{gear} will end at %{speed} where this style wants %{wanted}: the sliders that can move go no further.',
  NOTE_SPARE_GEARS: 'The pass is quickest when it ends in gear %{gear}. Shift again only if you meet the limiter.',
  NOTE_SLIDE_SPEED: 'Slide in the first gear whose line on the graph reaches %{speed}.',
  NOTE_SLIDE_GEAR: 'Slide in gear %{gear}: it spins the tires up to %{speed} before the limiter.',
  NOTE_TORQUE_GAP:
    'Shifts drop below peak torque, since a taller first gear would bog. '
    + 'A transmission with more gears closes the gap.',
  NOTE_EARLY_PEAK:
    'Power peaks at %{rpm} rpm, well before the limiter, so a slightly lower final drive may add top speed.',
  NOTE_BALANCE: 'Once the bars are set, the panel’s Mech. Balance should read %{balance}.',
  NOTE_BALANCE_BEFORE_SPRINGS:
    'Once the bars are set, the panel’s Mech. Balance should read %{balance}. '
    + 'The new springs then take it to %{later}.',
  NOTE_BALANCE_AT_END: 'With the bars and springs both set, the panel’s Mech. Balance should read %{balance}.',
  NOTE_BALANCE_NEEDS_SHOTS:
    'To trim the bars to the game’s Mech. Balance, shoot the Antiroll Bars and Springs tabs one after the other.',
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
    '%{field} is unknown here. Sliders go under "values" and "units", with names such as springFront.',
  INPUT_BEYOND_GEARS: '%{field} has a value, but "gears" says that the car has only %{gears}.',
  INPUT_STRIP_UNUSED: '%{field} is only for the dragCustom style.',
  INPUT_GEAR_ORDER: '%{field} must be lower than the gear before it, which is %{before}.',
  INPUT_NO_SUCH_GEAR: '%{field} is beyond the number of gears, which is %{gears}.',
  INPUT_ENDS_REVERSED: '%{field}: the left end must be lower than the right end.',
  INPUT_GEAR_NO_ROOM: '%{field} leaves no room for the other gears: each must be lower than the one before.',
  INPUT_ENDS_EXCLUDE: '%{field} is now %{value}, which is not between those ends.',
}
