declare module '*.css';

declare module 'iconsax-react-nativejs/dist/cjs/*' {
  import type {Icon} from 'iconsax-react-nativejs';

  const icon: Icon;
  export default icon;
}

declare module '@env' {
  export const API_URL: string | undefined;
}

/** React Native provides this global, and its types omit it. */
declare function queueMicrotask(callback: () => void): void;
