import {screen} from '@testing-library/react-native';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {navigateTo, openTab, pressButton} from '../../../test/userActions';

/** Books during an outage, then opens a screen whose map throws while it renders. */
async function causeRenderError() {
  const device = await createSignedInDevice();
  const workingMapFrame = device.adapters.MapFrame;
  const mapFrame = jest.fn(workingMapFrame);
  device.adapters.MapFrame = mapFrame;
  renderApp(device);
  await openTab('Bookings');
  await pressButton('Oak Flat, Morning, free');
  device.api.isUnavailable = true;
  await pressButton('Book this morning');
  await screen.findAllByText('Waiting to sync');

  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  mapFrame.mockImplementation(() => {
    throw new Error('MapFrame failed to render');
  });
  await navigateTo('BoundaryEditor');
  mapFrame.mockImplementation(workingMapFrame);
  consoleError.mockRestore();
  return device;
}

test('a render error shows the recovery screen', async () => {
  await causeRenderError();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('the outbox is sent after a restart from the recovery screen', async () => {
  const {api} = await causeRenderError();
  api.isUnavailable = false;

  await pressButton('Restart Standboard');

  await screen.findByText('Yours this morning');
  expect(api.appliedOperations).toMatchObject([{type: 'booking.create'}]);
});
