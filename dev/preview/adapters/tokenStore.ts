import type {TokenStore} from '../../../src/platform/storage';

const TOKEN_KEY = 'standboard.token';

export const tokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
