const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map(name => which.sync(name, { nothrow: true })).find(
    Boolean,
  );

if (!executablePath) {
  throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set.');
}

module.exports = { executablePath };
