jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
