export const lunchRun = {
  LUNCH_RUN: 'Lunch Run',
  LUNCH_RUN_HINT: 'Today\'s drag challenge, with no console',
  LUNCH_TAB_GEARING: 'Gearing',
  LUNCH_TAB_STRIP: 'Strip',
  LUNCH_TODAY: 'Today: %{strip}, %{grip}% grip',
  LUNCH_TARGET: 'Target',
  LUNCH_BEST: 'Today\'s best',
  LUNCH_BEATEN_TAG: 'Beaten',
  LUNCH_NO_TIME: 'No time yet',
  LUNCH_DEMO: 'On the demo drive\'s dyno',

  LUNCH_GEARING_HELP:
    'The day starts on gears of its own, which may not be your car\'s. '
    + 'Reach the line near the top of a gear, with a first gear that the tires can hold.',
  LUNCH_GEARS_LOCKED: 'This car\'s gearing is locked, so it is all down to your throttle.',
  LUNCH_FIX_GEARING: 'Correct the marked ratio first',
  LUNCH_TO_STRIP: 'Go to the strip',

  LUNCH_THROTTLE: 'Throttle',
  LUNCH_THROTTLE_AT: 'Throttle %{percent}%',
  LUNCH_THROTTLE_LESS: 'Less throttle',
  LUNCH_THROTTLE_MORE: 'More throttle',
  LUNCH_HOLD: 'Hold to stage',
  LUNCH_HOLD_HINT: 'Launches at once, with the throttle that is set',
  LUNCH_HOLD_LONGER: 'Hold longer to stage',
  LUNCH_STAGING: 'Line lock on…',
  LUNCH_RELEASE: 'Let go to launch',
  LUNCH_GO: 'Go! Feed in the throttle.',
  LUNCH_CALL_OFF: 'Back to the line',
  LUNCH_HOW:
    'Set your launch throttle, hold to stage and let go. '
    + 'Then feed in more, keeping the tire slip just short of its line. Shifts are automatic.',
  LUNCH_CLOCK: 'Time',
  LUNCH_TARGET_IS: 'Target %{time}',
  LUNCH_WHEELSPIN: 'WHEELSPIN',

  LUNCH_YOUR_TIME: 'Your time',
  LUNCH_BEATEN: 'Target beaten by %{time}',
  LUNCH_MISSED: 'Target missed by %{time}',
  LUNCH_BY_A_HAIR: 'less than 0.01 s',
  LUNCH_TIMED_OUT: 'That pass took too long and was called off. Give it more throttle.',
  LUNCH_AGAIN: 'Run again',
  LUNCH_SAVE: 'Save setup',
  LUNCH_KEPT: 'You keep a ratio of your own, and these gears won without it. Release it in Setup to save them.',
  LUNCH_REPLACE_QUESTION: 'Replace the day\'s saved setup?',
  LUNCH_REPLACE_DETAIL:
    'Lunch Run keeps one setup a day. The earlier one stays among the car\'s versions, but loses any proof.',
  LUNCH_REPLACE: 'Replace',
  LUNCH_WIN_TO_SAVE: 'Beat the target to save your setup. Try other gears, or another launch.',
  LUNCH_SAVE_HELP: 'Save these gears and set them in the game. One real pass over %{strip} then proves them.',

  LUNCH_UNSAVED_HEADING: { one: 'Win not saved yet', other: 'Wins not saved yet' },
  LUNCH_WON_ON: '%{day} · %{strip} in %{time}',
  LUNCH_SAVED_HEADING: 'Saved setups',
  LUNCH_SAVED_ON: '%{day} · %{strip}',
  LUNCH_PROVEN: 'Proven: %{real} real, %{virtual} virtual',
  LUNCH_UNPROVEN: '%{virtual} virtual. Not proven: set it in the game and drive the whole strip.',
}
