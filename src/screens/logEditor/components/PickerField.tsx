import {useState, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ChevronDownGlyph} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';

interface PickerFieldProps {
  label: string;
  text: string;
  /** Renders the open picker. */
  children(onClose: () => void): ReactNode;
  /** A button that replaces the chevron. */
  action?: ReactNode;
  className?: string;
}

/** A labelled field that opens a picker instead of the keyboard. */
export function PickerField({
  label,
  text,
  children,
  action,
  className = '',
}: PickerFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className={className}>
      <AppText aria-hidden variant="label" color="muted" className="mb-1">
        {label}
      </AppText>
      <View className="flex-row items-center rounded-field border border-border bg-surface">
        <Pressable
          role="button"
          aria-label={`${label}: ${text}`}
          onPress={() => setIsOpen(true)}
          className={`min-h-[50px] flex-1 flex-row items-center pl-4 active:opacity-70 ${action ? '' : 'pr-3'}`}>
          <AppText numberOfLines={2} className="flex-1">
            {text}
          </AppText>
          {!action && <Icon glyph={ChevronDownGlyph} color="muted" size={16} />}
        </Pressable>
        {action}
      </View>
      {isOpen && children(() => setIsOpen(false))}
    </View>
  );
}
