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
import { layoutStyles } from '../../shared/ui/layout-styles';
import { ChangedFavouritesCard } from './ChangedFavouritesCard';

interface SkyLayoutProps {
  schedule: Schedule;
  sky: SkyName;
  /** Below the status bar. The sky grows if its content needs more. */
  minSkyHeight: number;
  skyContent: ReactNode;
  children: ReactNode;
}

/** The frame that all phases of the Now screen share. */
export function SkyLayout({ schedule, sky, minSkyHeight, skyContent, children }: SkyLayoutProps) {
  const strings = useStrings();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { gradient, textColor } = SKY_PALETTES[sky];
  return (
    <Screen hasLightStatusBar={sky !== 'day'}>
      <HeroScrollView statusBarColor={gradient[0]}>
        <View style={[styles.header, { minHeight: insets.top + minSkyHeight }]}>
          <Sky name={sky} width={width} />
          <TabHeader title={strings.tabs.now} color={textColor} />
          <View style={[layoutStyles.paddedColumn, styles.skyContent]}>{skyContent}</View>
          <OfflineChip style={layoutStyles.column} />
        </View>
        <View style={[layoutStyles.paddedColumn, styles.body]}>
          <ChangedFavouritesCard schedule={schedule} />
          {children}
        </View>
      </HeroScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
  skyContent: { flexGrow: 1, paddingBottom: 8 },
  body: { paddingTop: 12, gap: 10 },
});
