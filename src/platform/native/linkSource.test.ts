import {Linking} from 'react-native';
import {linkSource} from './linkSource';

const remove = jest.fn();
const addEventListener = (
  Linking.addEventListener as jest.Mock
).mockReturnValue({remove});

test('reports the URL of a link that opens while the app runs', () => {
  const listener = jest.fn();
  linkSource.subscribe(listener);
  const [, emitEvent] = addEventListener.mock.lastCall;

  emitEvent({url: 'standboard://join/abc'});

  expect(listener).toHaveBeenCalledWith('standboard://join/abc');
});

test('unsubscribing removes the native listener', () => {
  const unsubscribe = linkSource.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
