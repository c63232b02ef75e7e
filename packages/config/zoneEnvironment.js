const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setZone`. Jest hands them a copy of `process.env`, where TZ has no effect. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  zoneBefore = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (this.zoneBefore) process.env.TZ = this.zoneBefore;
    else delete process.env.TZ;
    await super.teardown();
  }
};
