// The real module throws on import without its native part.
export const getRecordingPermissionsAsync = jest.fn();
export const requestRecordingPermissionsAsync = jest.fn();
export const AudioModule = {
  AudioStream: jest.fn(() => ({
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    start: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  })),
};
