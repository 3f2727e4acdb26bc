export const review = {
  PROBLEM_UNREAD: { one: '%{title} not read. %{cause}', other: '%{count} photos not read. %{cause}' },
  PROBLEM_POOR_PHOTO: '%{title}: %{cause}',
  PROBLEM_RATINGS:
    'The Stats photo shows ratings. In the game, press Toggle Stats until Power and Weight show, then retake it.',
  PROBLEM_OTHER_CAR: {
    one: 'The %{title} is of another car, the %{car}, so it is left out.',
    other: '%{count} photos are of another car, the %{car}, so they are left out.',
  },
  PROBLEM_NOT_AS_STATS: {
    one: 'The %{title} is of another car, the %{car}, so it is left out. '
      + 'To tune that car, retake Stats on Current Car.',
    other:
      '%{count} photos are of another car, the %{car}, so they are left out. '
      + 'To tune that car, retake Stats on Current Car.',
  },
  PROBLEM_TYPED_CAR: {
    one: 'The %{title} is of a %{car}. Is “%{own}” the same car? Until you say so, it is left out.',
    other: '%{count} photos are of a %{car}. Is “%{own}” the same car? Until you say so, they are left out.',
  },
  PROBLEM_TYPED_BEFORE:
    'You typed in a car before these photos. What you typed is left out, unless it is the same car.',
  PROBLEM_OTHER_BUILD: {
    one: 'The %{title} shows PI %{pi}, not %{ownPi}, so it is left out. '
      + 'If parts have changed, shoot Stats and this page as they are now.',
    other:
      '%{count} photos show PI %{pi}, not %{ownPi}, so they are left out. '
      + 'If parts have changed, shoot Stats and these pages as they are now.',
  },
  PROBLEM_NEW_BUILD:
    'The %{title} shows PI %{pi}, where the car had %{ownPi}. Shoot Stats too, for its new power and weight.',
  PROBLEM_OTHER_DRIVETRAIN: 'The %{title} is of a car with another drivetrain, so it is left out.',
  PROBLEM_UNNAMED: 'The %{title} names no car, and has other figures or units than this one, so it is left out.',
  PROBLEM_OUTDATED: {
    one: 'The %{title} is from before that page last changed, so it is left out.',
    other: '%{count} photos are from before their pages last changed, so they are left out.',
  },
  PROBLEM_DISAGREES: 'Two %{title}s disagree. Which shows the car as it is now?',

  REVIEW_TITLE: 'Review Readout',
  REVIEW_TITLE_BY_NAME: 'Add a car',
  REVIEW_SAVE: 'Save car',
  REVIEW_SAVE_STOCK: 'With its stock figures',
  REVIEW_SAVE_UNREAD: { one: '1 unread photo is kept for later', other: '%{count} unread photos are kept for later' },
  REVIEW_UPDATE: 'Update car',
  REVIEW_READING: { one: 'Reading 1 photo…', other: 'Reading %{count} photos…' },
  REVIEW_STILL_READING: 'Values appear as their photos are read.',
  REVIEW_CLEAN: {
    one: '1 page read, and every value is clear.',
    other: '%{count} pages read, and every value is clear.',
  },
  REVIEW_PAGES: { zero: 'More values, all optional', one: '1 page read', other: '%{count} pages read' },
  REVIEW_TYPE_MORE: 'Type in other pages',
  NOTHING_TO_SAVE: 'There is nothing of this car to save yet. Shoot a page, or type a value.',

  CAR_HEADING: 'Which car is it?',
  CAR_MATCH: '%{percent}% match',
  CAR_NONE: 'None of these',
  CAR_OTHER: 'Another car',
  CAR_BY_NAME: 'By name',
  CAR_BY_NAME_SPOKEN: 'Add a car by name',
  CAR_NAME_EXAMPLE: 'Such as gr86 or 911 gt3',
  CAR_SEARCH_HELP: 'Type a few letters and pick the car. Its stock figures are filled in.',
  CAR_NO_MATCH: 'No car in the list matched the photos.',
  CAR_NEEDED: 'Choose the car, or type its name.',
  GAME_FH5: 'Horizon 5',
  GAME_FH6: 'Horizon 6',

  CHECK_HEADING: { zero: 'All checked', one: '1 value to check', other: '%{count} values to check' },
  CHECK_BY_HAND: 'Its figures',
  CHECK_BY_HAND_HELP: 'In My Cars, open Current Car and press Toggle Stats until Power and Weight show.',
  CHECK_STOCK: 'Stock figures',
  CHECK_STOCK_HELP: 'From the car list. If the car has upgrades, tap a figure to correct it.',
  CONFIDENCE: '%{percent}%',
  CONFIDENCE_LOW: '%{percent}% sure',
  FIELD_CHECKED: 'By you',
  FIELD_CHECK_AGAIN: 'Check again',
  FIELD_STOCK: 'Stock',
  FIELD_LOCKED: 'Locked',
  FIELD_NOT_READ: 'Not read',
  FIELD_NEEDED: '%{field} is needed for a tune.',
  FIELD_IS: '%{field}: %{value}',
  FIELD_FIND: 'Look for: %{field}',
  OPTION_OF: '%{subject}: %{option}',
  CHANGE_UNIT: '%{field} is in %{unit}. Change unit',
  ACCEPT: 'It\'s right',
  ACCEPT_NAMED: '%{field} is right',
  ACCEPT_PHOTO: 'Use %{value}',
  ACCEPT_TYPED: 'Keep my %{value}',
  SEE_PHOTO: 'Photo',
  SEE_PHOTO_NAMED: 'See the photo of %{field}',
  EDIT_READ: '%{field}: %{value}, %{percent}% sure. Edit',
  EDIT_STOCK: '%{field}: %{value}, stock. Edit',
  EDIT_LOCKED: '%{field}: locked. Edit',
  PAGE_TYPE_IN: 'Type in',
  PAGE_VALUES: { zero: 'See above', one: '1 value', other: '%{count} values' },
  PAGE_ADD: { one: 'Add %{field}', other: 'Add more' },
  PAGE_TYPE_IN_NAMED: 'Type in %{page}',
  GEARS_UNSURE: 'The photo does not show where the list of gears ends.',

  UNCHECKED_QUESTION: { one: 'Is this right?', other: 'Are these right?' },
  UNCHECKED_DETAIL: 'Check against the game, since the tune builds on what you save.',
  PHOTOS_LEFT_OUT: { one: 'Left out: 1 photo (%{pages})', other: 'Left out: %{count} photos (%{pages})' },
  UNCHECKED_CONFIRM: 'Yes, save',
  BUILD_QUESTION: 'Is this a new build?',
  BUILD_NEW: 'Add it as a new build',
  BUILD_UPDATE: 'Update my %{car}',
}
