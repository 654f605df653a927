// The library's own hook yields to the event loop before it unmounts, so the app's timers would
// update it outside `act`. This file loads before the library's entry, so this hook runs first.
import { cleanupAsync } from '@testing-library/react-native/pure';

afterEach(cleanupAsync);
