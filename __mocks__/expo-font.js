// With its font reported as loaded, an icon renders at once and sets no state after a test ends.
module.exports = { ...jest.requireActual('expo-font'), isLoaded: () => true };
