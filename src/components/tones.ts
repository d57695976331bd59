import type {ColorToken} from '../theme/palettes';

/** A tinted fill with the text colour that reads on it. */
export const TONES = {
  neutral: {fillClass: 'bg-surface-raised', color: 'muted'},
  accent: {fillClass: 'bg-accent/15', color: 'link'},
  free: {fillClass: 'bg-free/15', color: 'free'},
  booked: {fillClass: 'bg-booked/15', color: 'booked'},
  danger: {fillClass: 'bg-danger/15', color: 'danger'},
  mine: {fillClass: 'bg-mine/15', color: 'mine'},
  warning: {fillClass: 'bg-warning/15', color: 'warning'},
} satisfies Record<string, {fillClass: string; color: ColorToken}>;

export type Tone = keyof typeof TONES;
