module.exports = {
  testEnvironment: '@nocontact/config/zoneEnvironment',
  setupFiles: ['./jest.setup.js'],
};
