export const drive = {
  TELEMETRY_SETUP: 'Telemetry Setup',
  TELEMETRY_SETUP_HINT: 'Connect the game to this phone, once',
  LIVE_DASH: 'Live Dash',
  LIVE_DASH_HINT: 'Record a run to get its verdict',
  OPEN_LIVE_DASH: 'Open Live Dash',

  LIGHT_GREY: 'Grey light',
  LIGHT_AMBER: 'Amber light',
  LIGHT_GREEN: 'Green light',
  LINK_IDLE: 'Not listening yet',
  LINK_NO_WIFI: 'Join the same network as your console',
  LINK_WAITING: 'Waiting for the game on port %{port}',
  LINK_SET_UP: 'Set up',
  LINK_RECEIVING: 'Connected',
  LINK_DEMO: 'Demo drive: a browser gets no telemetry',
  LINK_WRONG_FORMAT: 'The game sends the wrong format',
  LINK_WRONG_FORMAT_HELP:
    'The Sled format has no gear, throttle or power. In the game, set Data Out Packet Format to Dash.',
  LINK_PORT_IN_USE: 'Port %{port} is in use',
  LINK_PORT_IN_USE_HELP:
    'Another app on this phone holds the port. Close it, or choose another port in Telemetry Setup and in the game.',
  LINK_FAILED: 'Could not listen on port %{port}',
  LINK_FAILED_HELP: 'The phone would not open this port. Turn off any VPN or firewall app, or choose another port.',
  LINK_DROPPED: { one: '1 unreadable packet dropped', other: '%{count} unreadable packets dropped' },

  DEMO_IN_BROWSER:
    'A browser cannot receive the game\'s telemetry, so it plays a demo drive. Use the phone app to record your own.',
  GUIDE_SWITCH_ON: 'Switch on Data Out',
  GUIDE_SWITCH_ON_HOW: 'In the game, open Settings, then HUD and Gameplay, and set Data Out to On.',
  GUIDE_ADDRESS: 'Enter this phone\'s address',
  GUIDE_ADDRESS_HOW: 'Set Data Out IP Address to:',
  GUIDE_ADDRESS_NONE: 'It shows here once the phone is on Wi-Fi. If it already is, unplug any cable from it.',
  GUIDE_ADDRESS_BROWSER: 'The phone app shows it here, for Data Out IP Address.',
  GUIDE_PORT: 'Enter the port',
  GUIDE_FH6_PORT: 'Forza Horizon 6 may take a port from %{min} to %{max} for itself.',
  GUIDE_USE_PORT: 'Use %{port}',
  GUIDE_DRIVE: 'Drive',
  GUIDE_DRIVE_HOW: 'Leave the menu and drive. The light above turns green.',
  GUIDE_TROUBLE:
    'Still amber? Restart the game, check that both are on the same network, and turn off any VPN. '
    + 'Cloud gaming cannot reach your phone.',

  DASH_SPEED: 'Speed',
  DASH_GEAR: 'Gear',
  DASH_REVS: 'Revs',
  DASH_RPM: 'rpm',
  DASH_SHIFT: 'SHIFT',
  DASH_SLIP: 'Tire slip',
  DASH_DRIFT: 'Drift angle',

  RUN_START: 'Start run',
  RUN_STOP: 'Stop run',
  RUN_ARMED: 'Drive to begin',
  RUN_RECORDING: 'Recording %{seconds} s',
  RUN_EMPTY: 'No driving came in, so there is no run to save. Start again, and drive while the light is green.',
  RUN_ENDED_NOT_RACING: 'The driving stopped, so the run ended.',
  RUN_ENDED_CAR_CHANGED: 'You changed car, so the run ended.',
  RUN_ENDED_MAX_LENGTH: 'A run ends by itself after %{minutes} minutes.',

  TIME_SECONDS: '%{seconds} s',
}
