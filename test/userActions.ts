import {act, screen, userEvent} from '@testing-library/react-native';
import {CommonActions} from '@react-navigation/native';
import type {ClubRecords} from '../src/domain/records';
import {navigationRef} from '../src/navigation/clubNavigation';
import type {StackParams, TabParams} from '../src/navigation/stack';
import {createSignedInDevice, renderApp} from './renderApp';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(
    await screen.findByRole('button', {name, disabled: false}),
  );
}

export async function openTab(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('tab', {name}));
}

export async function navigateTo(name: keyof StackParams, params?: object) {
  await act(async () =>
    navigationRef.dispatch(CommonActions.navigate(name, params)),
  );
}

/** Waits for the selected club to load, then opens a stack screen directly. */
export async function openScreen(name: keyof StackParams, params?: object) {
  await screen.findByRole('tab', {name: 'Map'});
  await navigateTo(name, params);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function pressRadio(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', {name}));
}

export async function renderTab(
  name: keyof TabParams,
  records: Partial<ClubRecords> = {},
) {
  const device = await createSignedInDevice(records);
  renderApp(device);
  await openTab(name);
  return device;
}

export async function renderScreen(
  name: keyof StackParams,
  records: Partial<ClubRecords> = {},
) {
  const device = await createSignedInDevice(records);
  renderApp(device);
  await openScreen(name);
  return device;
}
