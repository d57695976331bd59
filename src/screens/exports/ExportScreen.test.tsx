import {screen, waitFor} from '@testing-library/react-native';
import {buildClub, buildHuntLog} from '../../../test/builders';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {openScreen, pressButton, renderScreen} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';

async function renderExport(records: Partial<ClubRecords> = {}) {
  return (await renderScreen('Export', records)).adapters;
}

test("a file is shared under a name made from the club's", async () => {
  const {shareSheet} = await renderExport({
    club: buildClub({name: '../Côté & Sons'}),
  });

  await pressButton(/GPX file/);

  await waitFor(() =>
    expect(shareSheet.sharedFiles).toEqual([
      {
        path: 'exports/user-1/club-1/côté-sons-stands.gpx',
        mediaType: 'application/gpx+xml',
      },
    ]),
  );
});

test('a table is requested for the chosen season', async () => {
  const {files} = await renderExport({
    logs: [buildHuntLog({date: '2025-11-13'})],
  });
  await screen.findByText('No hunts are logged in this season.');

  await pressButton(/2026–27/);
  await pressButton(/2025–26/);
  await pressButton(/Hunts/);

  await waitFor(() =>
    expect(files.downloadRequests).toContainEqual(
      expect.objectContaining({
        url: expect.stringContaining(
          '/clubs/club-1/exports/hunts.csv?season=2025',
        ),
        headers: {Authorization: 'Bearer token-1'},
      }),
    ),
  );
});

test.each([
  {status: 200, mediaType: 'text/html', message: /didn't download/},
  {status: 403, mediaType: 'application/json', message: /doesn't allow that/},
])(
  'a $status $mediaType response is reported and not shared',
  async ({message, ...response}) => {
    const {files, shareSheet} = await renderExport();
    files.handleDownload = async () => ({
      ...response,
      base64: '',
      byteCount: 0,
    });

    await pressButton(/The whole club/);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(shareSheet.sharedFiles).toEqual([]);
  },
);

test('earlier exports are removed at launch', async () => {
  const path = 'exports/user-1/club-1/creek-lease-club.zip';
  const device = await createSignedInDevice();
  device.adapters.files.writeFile(path);

  renderApp(device);
  await openScreen('Export');

  expect(device.adapters.files.listPaths()).not.toContain(path);
});
