import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useStrings } from '../../shared/i18n/use-strings';
import { Sky } from '../../shared/sky/Sky';
import { FIXED_COLORS, SCREEN_MARGIN } from '../../shared/theme/tokens';

const MAX_POSTER_WIDTH = 420;
/** Four modules of the coarsest code that a share link yields, which has 25. */
const QUIET_ZONE_RATIO = 4 / 25;

export function QrPoster({ url }: { url: string }) {
  const strings = useStrings();
  const width = Math.min(useWindowDimensions().width - 2 * SCREEN_MARGIN, MAX_POSTER_WIDTH);
  const codeSize = Math.round(width * 0.56);
  return (
    <View accessible role="img" aria-label={strings.share.qrCode} style={[styles.poster, { width }]}>
      <Sky name="dusk" width={width} />
      <View style={[styles.quietZone, { padding: Math.ceil(codeSize * QUIET_ZONE_RATIO) }]}>
        <QRCode value={url} size={codeSize} color={FIXED_COLORS.dark} backgroundColor={FIXED_COLORS.light} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    alignSelf: 'center',
    alignItems: 'center',
    paddingTop: 30,
    paddingBottom: 80,
    borderRadius: 24,
    overflow: 'hidden',
  },
  quietZone: { borderRadius: 20, backgroundColor: FIXED_COLORS.light },
});
