import type {ReactNode} from 'react';

export function PhotoUploadRunner(): ReactNode {
  return null;
}
