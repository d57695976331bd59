import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '../../../components/AppText';

const MAX_UNFOLDED_LENGTH = 120;
const FOLDED_LINE_COUNT = 2;

/** Folds long notes, so that they never push the Book button off the screen. */
export function StandNotes({notes}: {notes: string}): ReactNode {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (
    notes.length <= MAX_UNFOLDED_LENGTH &&
    notes.split('\n').length <= FOLDED_LINE_COUNT
  ) {
    return <AppText color="muted">{notes}</AppText>;
  }
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="active:opacity-70">
      <AppText
        color="muted"
        numberOfLines={isExpanded ? undefined : FOLDED_LINE_COUNT}>
        {notes}
      </AppText>
      <AppText variant="label" color="link">
        {t(isExpanded ? 'common.showLess' : 'common.showMore')}
      </AppText>
    </Pressable>
  );
}
