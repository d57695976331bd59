import {screen} from '@testing-library/react-native';
import type {ClubRecords} from '../src/domain/records';
import {createClubDevice} from './clubBuilders';
import {renderApp} from './renderApp';
import {openTab} from './userActions';

export async function renderClubTab(records: Partial<ClubRecords> = {}) {
  const device = await createClubDevice(records);
  renderApp(device);
  await openTab('Club');
  await screen.findByText('In the club');
  return device;
}
