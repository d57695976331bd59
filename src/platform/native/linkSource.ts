import {Linking} from 'react-native';
import type {LinkSource} from '../device';

export const linkSource: LinkSource = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
