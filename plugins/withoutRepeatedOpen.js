const { withMainActivity } = require('expo/config-plugins');

const SUPER_CALL = 'super.onCreate(null)';
const CLEAR_STATEMENT = 'if (savedInstanceState != null) intent.data = null';

/**
 * Android recreates an activity with its first intent, after ending the process or changing the
 * font size, which would import an opened PDF again. Only `MainActivity` can tell that it is being
 * recreated, because it passes no saved state on to the modules.
 */
module.exports = (config) =>
  withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    if (modResults.contents.includes(CLEAR_STATEMENT)) return modConfig;
    if (!modResults.contents.includes(SUPER_CALL)) {
      throw new Error(`MainActivity does not contain ${SUPER_CALL}`);
    }
    modResults.contents = modResults.contents.replace(
      SUPER_CALL,
      `${CLEAR_STATEMENT}\n    ${SUPER_CALL}`,
    );
    return modConfig;
  });
