import { TextInput } from 'react-native';

/** The bottom sheet's text input calls this React Native function, which react-native-web has under its old name. */
export function addCurrentlyFocusedInput(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
