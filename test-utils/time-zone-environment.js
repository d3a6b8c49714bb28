const { TestEnvironment } = require("jest-environment-node");

/** Exposes `setTimeZone`, because tests receive a copy of process.env that Date does not read. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "setup" || event.name === "test_start") process.env.TZ = "Asia/Kolkata";
  }
};
