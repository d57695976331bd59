import Undo from 'iconsax-react-nativejs/dist/cjs/Back';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {GlyphProps} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {
  getRingAreaSquareMeters,
  MIN_VERTEX_COUNT,
  type RingError,
} from '../../../domain/geometry';
import type {RingAction, RingDraft} from '../../../domain/ringDraft';
import {useClub} from '../../../hooks/useClubRecords';
import {formatArea} from '../../../i18n/measures';
import {EditorSummary} from '../../../map/editor/EditorSummary';

interface DraftSummaryProps {
  draft: RingDraft;
  error: RingError | null;
  onAction(action: RingAction): void;
}

function UndoGlyph(props: GlyphProps): ReactNode {
  return <Undo {...props} variant="Linear" />;
}

function getDraftStage({
  vertices,
  isClosed,
}: RingDraft): 'empty' | 'started' | 'closable' | 'closed' {
  if (vertices.length < MIN_VERTEX_COUNT) {
    return vertices.length === 0 ? 'empty' : 'started';
  }
  return isClosed ? 'closed' : 'closable';
}

export function DraftSummary({
  draft,
  error,
  onAction,
}: DraftSummaryProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'boundaryEditor'});
  const {units} = useClub();
  const {vertices, isClosed, undoStack} = draft;
  const title =
    isClosed && !error
      ? formatArea(getRingAreaSquareMeters(vertices), units)
      : t('vertexCount', {count: vertices.length});

  return (
    <EditorSummary
      title={title}
      hint={t(`hints.${getDraftStage(draft)}`)}
      error={error ? t(`errors.${error.code}`) : undefined}>
      {isClosed && (
        <IconButton
          glyph={Trash}
          label={t('clear')}
          onPress={() => onAction({type: 'clearRing'})}
        />
      )}
      <IconButton
        glyph={UndoGlyph}
        label={t('undo')}
        isDisabled={undoStack.length === 0}
        onPress={() => onAction({type: 'undo'})}
      />
    </EditorSummary>
  );
}
