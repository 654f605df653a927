// Replaces the libraries whose native code cannot run under Jest with the mocks that they publish.
import 'react-native-gesture-handler/jestSetup';
import './unmountAfterEach';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Jest has no layout, and FlashList renders no row until it has measured its container.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screen,
    measureFirstChildLayout: () => screen,
    measureItemLayout: () => ({ ...screen, height: 80 }),
  };
});

setUpTests();
// With an empty Babel cache, the first render also transforms every module that loads on demand.
configure({ asyncUtilTimeout: 60000 });
