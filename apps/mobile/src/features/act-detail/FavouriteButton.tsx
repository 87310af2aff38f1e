import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SpringHeart } from '../../shared/components/SpringHeart';
import { useStrings } from '../../shared/i18n/use-strings';
import { Button } from '../../shared/ui/Button';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { updateFavourite } from '../../store/favourites';
import { useIsFavourite, useRuntime } from '../../store/hooks';

export function FavouriteButton({ setId }: { setId: string }) {
  const runtime = useRuntime();
  const strings = useStrings();
  const insets = useSafeAreaInsets();
  const isFavourite = useIsFavourite(setId);
  return (
    <View style={[layoutStyles.paddedColumn, styles.footer, { marginBottom: insets.bottom }]}>
      <Button
        variant={isFavourite ? 'accent' : 'primary'}
        label={isFavourite ? strings.act.inFavourites : strings.act.addFavourite}
        renderIcon={(color) => <SpringHeart isFilled={isFavourite} size={22} color={color} />}
        onPress={() => updateFavourite(runtime, setId, !isFavourite)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: 8, paddingBottom: 12 } });
