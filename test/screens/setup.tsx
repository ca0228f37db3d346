import { configure } from '@testing-library/react-native';
import 'expo-router/testing-library';

// expo-router's testing library replaces Reanimated with a mock that lacks parts of its API.
jest.dontMock('react-native-reanimated');
// Metro bundles the gesture handler's source, and Jest would load its CommonJS build. There the
// worklets plugin does not recognize gesture callbacks, and the library reports them as errors.
jest.mock('react-native-gesture-handler', () =>
  jest.requireActual('react-native-gesture-handler/src'),
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 5000 });

// React records a stack for every element, which is slow at Jest's default depth of 100.
Error.stackTraceLimit = 10;
