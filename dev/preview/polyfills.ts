/** React Native APIs that the app uses and react-native-web lacks. */

import {BackHandler, TextInput} from 'react-native';

// BottomSheetTextInput calls this method, which react-native-web has only under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// The Escape key stands in for Android's back button.
const backHandlers = new Set<() => unknown>();

Object.assign(BackHandler, {
  addEventListener(_eventName: string, handler: () => unknown) {
    backHandlers.add(handler);
    return {remove: () => backHandlers.delete(handler)};
  },
});

window.addEventListener('keyup', event => {
  if (event.key === 'Escape') {
    [...backHandlers].reverse().some(handler => handler());
  }
});
