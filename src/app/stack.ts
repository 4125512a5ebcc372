import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParamList } from '../features/navigation';

export const Stack = createNativeStackNavigator<RootStackParamList>();

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation()`.
  interface RootNavigator extends RootStack {}
}

/**
 * For a route that renders a `SheetScreen`. It is "contained" because on iOS an ordinary modal
 * route would cover the app's toasts and sheets.
 */
export const SHEET_ROUTE_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
