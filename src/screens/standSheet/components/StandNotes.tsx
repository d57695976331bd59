import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '../../../components/AppText';

const MAX_UNCOLLAPSED_LENGTH = 120;
const COLLAPSED_LINE_COUNT = 2;

/** Collapses long notes, so that they never push the Book button off the screen. */
export function StandNotes({notes}: {notes: string}): ReactNode {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (
    notes.length <= MAX_UNCOLLAPSED_LENGTH &&
    notes.split('\n').length <= COLLAPSED_LINE_COUNT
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
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {notes}
      </AppText>
      <AppText variant="label" color="link">
        {t(isExpanded ? 'common.showLess' : 'common.showMore')}
      </AppText>
    </Pressable>
  );
}
