import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own cleanup first yields to the event loop, where the timers of lists, tabs and
// queries would update the tree outside act(). This hook is registered earlier, so it runs first.
afterEach(cleanupAsync);
