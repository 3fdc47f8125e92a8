import { TextInput } from 'react-native';

/** The bottom sheet's text input calls two React Native functions that react-native-web lacks. */
export function addTextInputPolyfills(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // The sheet falls back to this method where `findNodeHandle` is unsupported.
  Object.assign(HTMLInputElement.prototype, {
    getScrollableNode(this: HTMLInputElement) {
      return this;
    },
  });
}
