import type {PropsWithChildren, ReactNode} from 'react';
import {Pressable} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FloatingCard} from '../../../components/FloatingCard';
import {useStandNames} from '../../../hooks/useClubRecords';

interface MapStandCardProps {
  standId: string;
  subtitle: string;
  warning?: string;
  onPress(): void;
}

/** The map's card for the user's own stand. `children` is its action. */
export function MapStandCard({
  standId,
  subtitle,
  warning,
  onPress,
  children,
}: PropsWithChildren<MapStandCardProps>): ReactNode {
  const standName = useStandNames()(standId);
  return (
    <FloatingCard className="flex-row items-center gap-2">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="min-h-control flex-1 justify-center active:opacity-70">
        <AppText variant="heading" numberOfLines={1}>
          {standName}
        </AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
        {warning && (
          <AppText variant="caption" color="warning">
            {warning}
          </AppText>
        )}
      </Pressable>
      {children}
    </FloatingCard>
  );
}
