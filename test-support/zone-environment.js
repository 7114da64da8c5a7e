const { TestEnvironment } = require('jest-environment-node');

/** Lets a test change the time zone, which takes the real `process`, and puts it back afterwards. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.homeZone = process.env.TZ;
    this.global.setRealTimeZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    process.env.TZ = this.homeZone;
    await super.teardown();
  }
};
