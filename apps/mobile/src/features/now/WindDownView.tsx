import { findTopStage, getStageName, type Schedule, type Stage } from '@mikor/schedule';
import { useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../shared/i18n/use-strings';
import { useAppNavigation } from '../../shared/routes';
import { SKY_PALETTES } from '../../shared/sky/sky-palettes';
import { useStageColors } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { ValueRow } from '../../shared/ui/ValueRow';
import { useFavouriteActs } from '../../store/hooks';
import { SkyLayout } from './SkyLayout';

function WindDownMessage() {
  const strings = useStrings();
  const color = SKY_PALETTES.night.textColor;
  return (
    <View style={styles.message}>
      <AppText role="heading" aria-level={2} variant="display" color={color} style={layoutStyles.centredText}>
        {strings.now.windDown}
      </AppText>
      <AppText variant="bodyLarge" color={color} style={layoutStyles.centredText}>
        {strings.now.windDownMessage}
      </AppText>
    </View>
  );
}

function FavouriteSummary({ favouriteCount, topStage }: { favouriteCount: number; topStage: Stage }) {
  const strings = useStrings();
  const { solid } = useStageColors(topStage.id);
  return (
    <Card>
      <ValueRow label={strings.now.favouriteCount} value={String(favouriteCount)} />
      <ValueRow label={strings.now.topStage} value={getStageName(topStage, strings.language)} valueColor={solid} />
    </Card>
  );
}

export function WindDownView({ schedule }: { schedule: Schedule }) {
  const strings = useStrings();
  const navigation = useAppNavigation();
  const favouriteActs = useFavouriteActs(schedule);
  const topStage = findTopStage(schedule, favouriteActs);
  // The web version has no Favourites tab.
  const hasFavouritesTab = useNavigationState((state) => state.routeNames.includes('Favourites'));
  const linksToFavourites = hasFavouritesTab && favouriteActs.length > 0;

  return (
    <SkyLayout schedule={schedule} sky="night" minSkyHeight={410} skyContent={<WindDownMessage />}>
      {topStage && <FavouriteSummary favouriteCount={favouriteActs.length} topStage={topStage} />}
      <Button
        variant="secondary"
        label={linksToFavourites ? strings.now.seeFavourites : strings.common.openTimetable}
        onPress={() => navigation.navigate('Tabs', { screen: linksToFavourites ? 'Favourites' : 'Timetable' })}
      />
    </SkyLayout>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'center', maxWidth: 310, paddingTop: 80, paddingBottom: 110, gap: 8 },
});
