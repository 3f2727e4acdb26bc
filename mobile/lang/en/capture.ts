export const capture = {
  READ_NO_ADDRESS: 'This build of the app has no address for the reader.',
  READ_TIMED_OUT: 'The reader did not answer within %{seconds} seconds.',
  READ_UNREACHABLE: 'The reader cannot be reached. Check the phone\'s connection.',
  READ_ODD_REPLY: 'The reader\'s address gave an answer that is not a readout (HTTP %{status}).',
  READ_BAD_FILE: 'This file cannot be opened as a photo. Take or pick it again.',
}
