import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async () => true,
}));

test('shareText does not treat a cancellation as a failure', async () => {
  await shareSheet.shareText('On Pine Ridge until noon');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'On Pine Ridge until noon',
    failOnCancel: false,
  });
});

test('shareFile resolves the store path to a file URI', async () => {
  await shareSheet.shareFile('exports/Creek Lease.csv', 'text/csv');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///documents/exports/Creek%20Lease.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
