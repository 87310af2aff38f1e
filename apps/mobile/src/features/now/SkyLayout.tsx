import type { Schedule } from '@mikor/schedule';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeroScrollView } from '../../shared/components/HeroScrollView';
import { OfflineChip } from '../../shared/components/OfflineChip';
import { Screen } from '../../shared/components/Screen';
import { TabHeader } from '../../shared/components/TabHeader';
import { useStrings } from '../../shared/i18n/use-strings';
import { Sky } from '../../shared/sky/Sky';
import { SKY_PALETTES, type SkyName } from '../../shared/sky/sky-palettes';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../shared/theme/tokens';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { useIsWideLayout } from '../../shared/ui/wide-layout';
import { ChangedFavouritesCard } from './ChangedFavouritesCard';

const WIDE_CONTENT_WIDTH = 1200;
const WIDE_SKY_ZOOM = 1.6;
const MIN_WIDE_SKY_HEIGHT = 200;

interface SkyLayoutProps {
  schedule: Schedule;
  sky: SkyName;
  /** Below the status bar. The sky grows if its content needs more. */
  minSkyHeight: number;
  skyContent: ReactNode;
  /** In a wide window, the content spreads beyond the usual column. */
  canSpread?: boolean;
  children: ReactNode;
}

/** The frame that all phases of the Now screen share. */
export function SkyLayout({ schedule, sky, minSkyHeight, skyContent, canSpread, children }: SkyLayoutProps) {
  const strings = useStrings();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const columnStyle = [layoutStyles.column, isWide && canSpread && { maxWidth: WIDE_CONTENT_WIDTH }];
  const columnMargin = Math.max(0, (width - MAX_CONTENT_WIDTH) / 2);
  const { gradient, textColor } = SKY_PALETTES[sky];
  return (
    <Screen hasLightStatusBar={sky !== 'day'}>
      <HeroScrollView statusBarColor={gradient[0]}>
        <View
          style={[
            styles.header,
            isWide && styles.wideHeader,
            { minHeight: insets.top + Math.max(minSkyHeight, isWide ? MIN_WIDE_SKY_HEIGHT : 0) },
          ]}
        >
          <Sky name={sky} width={width} zoom={isWide ? WIDE_SKY_ZOOM : 1} sunInset={isWide ? 0 : columnMargin} />
          <View style={[columnStyle, styles.headerContent]}>
            <TabHeader title={strings.tabs.now} color={textColor} isFullWidth />
            <View style={styles.skyContent}>{skyContent}</View>
            <OfflineChip />
          </View>
        </View>
        <View style={[columnStyle, styles.body, isWide && styles.wideBody]}>
          <ChangedFavouritesCard schedule={schedule} />
          {children}
        </View>
      </HeroScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
  wideHeader: { flexGrow: 1, maxHeight: 380, paddingTop: 12 },
  headerContent: { flexGrow: 1 },
  skyContent: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  body: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, gap: 10 },
  wideBody: { paddingTop: 24, gap: 16 },
});
