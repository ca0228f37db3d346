import { configure } from '@testing-library/react-native';
import 'expo-router/testing-library';

// expo-router's testing library replaces Reanimated with a mock that lacks parts of its API.
jest.dontMock('react-native-reanimated');
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 5000 });
