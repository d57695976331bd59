import {useImperativeHandle, useLayoutEffect} from 'react';
import {TextInput, View} from 'react-native';
import {BufferedEmitter} from '../../src/platform/BufferedEmitter';
import type {
  DateTimePickerProps,
  MapFrameProps,
} from '../../src/platform/views';

/** The map page's end of the message channel. */
export class FakeMapPage {
  /** The messages that the app has posted to the page. */
  readonly receivedMessages: string[] = [];
  readonly outgoingMessages = new BufferedEmitter<string>();

  /** Sends `message` from the page to the app. */
  emitMessage(message: string): void {
    this.outgoingMessages.emit(message);
  }
}

export function createFakeMapFrame(page: FakeMapPage) {
  return function FakeMapFrame({ref, title, onMessage}: MapFrameProps) {
    useImperativeHandle(
      ref,
      () => ({postMessage: message => page.receivedMessages.push(message)}),
      [],
    );
    useLayoutEffect(
      () => page.outgoingMessages.subscribe(onMessage),
      [onMessage],
    );
    return <View accessibilityLabel={title} />;
  };
}

/** Pick a value with `fireEvent.changeText(screen.getByTestId('date-time-picker'), '06:30')`. */
export function FakeDateTimePicker({
  value,
  onConfirm,
  onClose,
}: DateTimePickerProps) {
  function confirmValue(pickedValue: string) {
    onConfirm(pickedValue);
    onClose();
  }
  return (
    <TextInput
      testID="date-time-picker"
      value={value}
      onChangeText={confirmValue}
      onBlur={onClose}
    />
  );
}
