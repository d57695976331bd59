import {CommonActions} from '@react-navigation/native';
import {act, screen, userEvent} from '@testing-library/react-native';
import {navigationRef} from '../src/navigation/clubNavigation';
import type {StackParams} from '../src/navigation/stack';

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
