import { getStageName, type Stage } from '@mikor/schedule';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../i18n/use-strings';
import { useStageColors } from '../theme/use-theme';
import { AppText } from '../ui/AppText';

export function StageLabel({ stage, maxFontScale = 1.7 }: { stage: Stage; maxFontScale?: number }) {
  const strings = useStrings();
  const { solid } = useStageColors(stage.id);
  return (
    <View style={styles.label}>
      <View style={[styles.marker, { backgroundColor: solid }]} />
      <AppText
        variant="gridTitle"
        maxFontSizeMultiplier={maxFontScale}
        color={solid}
        numberOfLines={2}
        style={styles.name}
      >
        {getStageName(stage, strings.language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  marker: { width: 9, height: 9, borderRadius: 3 },
  name: { flexShrink: 1 },
});
