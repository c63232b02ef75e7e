const mockSupport = () => require('../store/support/hardware');

jest.mock('@/services/storage', () => ({ storage: mockSupport().hardware.storage }));
jest.mock('@/services/photoFiles', () => ({ photoFiles: mockSupport().photoFiles }));
jest.mock('@/services/temporaryFiles', () => ({ clearTemporaryFiles: async () => {} }));
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('../data/seed').idFrom(mockSupport().hardware.random),
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: mockSupport().hardware.zone }],
}));

require('@/services/clock').clock.now = () => mockSupport().hardware.now;
