import type {ReactNode} from 'react';
import {View} from 'react-native';
import {getInitials} from '../domain/members';
import {AppText} from './AppText';
import {Icon, type Glyph} from './Icon';
import {TONES, type Tone} from './tones';

type AvatarProps = ({name: string} | {glyph: Glyph}) & {tone?: Tone};

/** A disc with the initials of `name`, or with a glyph. */
export function Avatar({tone = 'neutral', ...content}: AvatarProps): ReactNode {
  const color = tone === 'neutral' ? 'foreground' : TONES[tone].color;
  return (
    <View
      aria-hidden
      className={`h-10 w-10 items-center justify-center rounded-full ${TONES[tone].fillClass}`}>
      {'glyph' in content ? (
        <Icon glyph={content.glyph} color={color} size={20} />
      ) : (
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
          {getInitials(content.name)}
        </AppText>
      )}
    </View>
  );
}
