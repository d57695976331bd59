import {buildMapState} from '../../test/mapBuilders';
import {MapChannel} from './MapChannel';
import type {MapCommand} from './messages';

const STATE = buildMapState();
const NIGHT_STATE = buildMapState({theme: 'night'});

function createChannel() {
  const commands: MapCommand[] = [];
  return {
    commands,
    channel: new MapChannel(STATE, message =>
      commands.push(JSON.parse(message)),
    ),
  };
}

test('sends only the fields whose content has changed', () => {
  const {channel, commands} = createChannel();
  channel.handleReady();

  channel.setState(NIGHT_STATE);

  expect(commands.slice(1)).toEqual([
    {type: 'setState', changes: {theme: 'night'}},
  ]);
});

test('sends the latest state and camera command when the page becomes ready', () => {
  const {channel, commands} = createChannel();
  channel.setState(NIGHT_STATE);
  channel.moveCamera({type: 'centerOn', position: {lat: 1, lng: 2}});
  channel.moveCamera({type: 'fitProperty'});

  channel.handleReady();

  expect(commands).toEqual([
    {type: 'setState', changes: NIGHT_STATE},
    {type: 'fitProperty'},
  ]);
});

test('sends the whole state again after the page reloads', () => {
  const {channel, commands} = createChannel();
  channel.moveCamera({type: 'fitProperty'});
  channel.handleReady();
  channel.setState(NIGHT_STATE);

  channel.handleReady();

  expect(commands.at(-1)).toEqual({type: 'setState', changes: NIGHT_STATE});
});
