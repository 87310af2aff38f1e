import {
  findFavouriteChanges,
  getSetTitle,
  getTodayDate,
  type Schedule,
  type ScheduleSet,
  type SeenAct,
} from '@mikor/schedule';
import { StyleSheet, View } from 'react-native';
import { joinLabelParts } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { useOpenAct } from '../../shared/routes';
import { MIN_TOUCH_SIZE, RADIUS } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { IconButton } from '../../shared/ui/IconButton';
import { SectionTitle } from '../../shared/ui/Section';
import { Touchable } from '../../shared/ui/Touchable';
import { dismissFavouriteChanges } from '../../store/favourites';
import { useAppState, useNow, useRuntime } from '../../store/hooks';
import { describeMove } from './describe-move';

function RemovedActRow({ act }: { act: SeenAct }) {
  const strings = useStrings();
  const { colors } = useTheme();
  return (
    <View accessible style={styles.row}>
      <AppText weight="semibold" numberOfLines={2}>
        {getSetTitle(act, strings.language)}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {strings.changes.removed}
      </AppText>
    </View>
  );
}

function MovedActRow({ schedule, previous, current }: { schedule: Schedule; previous: SeenAct; current: ScheduleSet }) {
  const strings = useStrings();
  const openAct = useOpenAct();
  const { colors } = useTheme();
  const today = getTodayDate(schedule, useNow());
  const title = getSetTitle(current, strings.language);
  const { previousText, currentText, unchangedText } = describeMove(schedule, previous, current, today, strings);
  return (
    <Touchable
      aria-label={joinLabelParts(title, strings.changes.formatMoved(previousText, currentText), unchangedText)}
      onPress={() => openAct(current.id)}
      style={styles.row}
    >
      <AppText weight="semibold" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        <AppText variant="caption" color={colors.textSecondary} style={styles.previousValue}>
          {previousText}
        </AppText>
        {' → '}
        <AppText variant="caption" weight="bold">
          {currentText}
        </AppText>
        {unchangedText && ` · ${unchangedText}`}
      </AppText>
    </Touchable>
  );
}

export function ChangedFavouritesCard({ schedule }: { schedule: Schedule }) {
  const runtime = useRuntime();
  const strings = useStrings();
  const { colors } = useTheme();
  const seenActs = useAppState((state) => state.seenActs);
  const favourites = useAppState((state) => state.favourites);
  const changes = findFavouriteChanges(seenActs, favourites, schedule, useNow());
  if (changes.length === 0) return null;

  return (
    <View style={[styles.card, { backgroundColor: colors.warningSurface }]}>
      <View style={styles.heading}>
        <Icon name="changed" size={18} color={colors.warning} />
        <SectionTitle title={strings.changes.formatTitle(changes.length)} color={colors.warning} style={styles.title} />
        <IconButton
          icon="close"
          size={20}
          color={colors.warning}
          label={strings.common.dismiss}
          onPress={() => dismissFavouriteChanges(runtime)}
        />
      </View>
      {changes.map(({ previous, current }) =>
        current ? (
          <MovedActRow key={previous.id} schedule={schedule} previous={previous} current={current} />
        ) : (
          <RemovedActRow key={previous.id} act={previous} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingTop: 2, paddingBottom: 8, borderRadius: RADIUS.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, marginRight: -12, marginBottom: -4 },
  title: { flex: 1, paddingVertical: 10 },
  row: { minHeight: MIN_TOUCH_SIZE, paddingBottom: 6 },
  previousValue: { textDecorationLine: 'line-through' },
});
