export const versions = {
  REQUESTED_DEMO: 'The plan includes changes from the demo drive.',
  VERSION_DEMO: 'Change from the demo drive',
}
