import { BackHandler, TextInput } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

/** Simulates Android's back button: the latest listener that returns true consumes the press. */
export function pressBackButton(): void {
  [...backListeners]
    .reverse()
    .some(listener => listener({ type: 'hardwareBackPress', timeStamp: performance.now() }));
}

/** Adds the React Native APIs that the app or its libraries call and react-native-web lacks. */
export function addMissingBrowserApis(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  BackHandler.addEventListener = (_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  };
}
