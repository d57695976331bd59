import {useNavigation} from '@react-navigation/native';
import Gps from 'iconsax-react-nativejs/dist/cjs/Gps';
import Moon from 'iconsax-react-nativejs/dist/cjs/Moon';
import Scan from 'iconsax-react-nativejs/dist/cjs/Scanning';
import Sun from 'iconsax-react-nativejs/dist/cjs/Sun1';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FLOATING_SURFACE_CLASS} from '../../../components/FloatingCard';
import {ChevronDownGlyph, PlusGlyph} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {
  useActiveStands,
  useClub,
  useIsAdmin,
} from '../../../hooks/useClubRecords';
import {toggleNightMode, useThemeStore} from '../../../store/themeStore';
import {ActiveCheckInsChip} from '../../checkIn/ActiveCheckInsChip';
import {ConditionChips} from '../../conditions/ConditionChips';
import {OfflineMapChip} from '../../offlineMap/OfflineMapChip';
import {SyncBanner} from '../../sync/SyncBanner';
import type {LocateButton} from '../hooks/useLocateButton';
import {SlotSelector} from './SlotSelector';

export const MapHeader = memo(
  ({isCenteredOnUser, isLocating, toggleCenter}: LocateButton): ReactNode => {
    const {t} = useTranslation('translation', {keyPrefix: 'map'});
    const navigation = useNavigation();
    const {name} = useClub();
    const isAdmin = useIsAdmin();
    const hasStands = useActiveStands().length > 0;
    const isNightMode = useThemeStore(state => state.isNightMode);

    return (
      <>
        <View pointerEvents="box-none" className="mb-2 flex-row gap-2">
          <Pressable
            role="button"
            aria-label={t('switchClub', {name})}
            onPress={() => navigation.navigate('ClubPicker')}
            className={`mr-auto h-12 shrink flex-row items-center gap-2 rounded-full px-4 active:opacity-70 ${FLOATING_SURFACE_CLASS}`}>
            <AppText variant="heading" numberOfLines={1} className="shrink">
              {name}
            </AppText>
            <Icon glyph={ChevronDownGlyph} size={18} />
          </Pressable>
          {isAdmin && (
            <IconButton
              variant="floating"
              glyph={PlusGlyph}
              label={t('newStand')}
              onPress={() => navigation.navigate('StandEditor')}
            />
          )}
          <IconButton
            variant="floating"
            glyph={isCenteredOnUser ? Scan : Gps}
            label={t(isCenteredOnUser ? 'showProperty' : 'showMyPosition')}
            isLoading={isLocating}
            onPress={toggleCenter}
          />
          <IconButton
            variant="floating"
            glyph={isNightMode ? Sun : Moon}
            label={t(isNightMode ? 'nightModeOff' : 'nightModeOn')}
            onPress={toggleNightMode}
          />
        </View>
        {hasStands && <SlotSelector />}
        <View
          pointerEvents="box-none"
          className="mt-1 flex-row flex-wrap gap-x-1.5">
          {hasStands && <ConditionChips />}
          <ActiveCheckInsChip />
          <SyncBanner />
          <OfflineMapChip />
        </View>
      </>
    );
  },
);
