import { getBudapestDate, formatBudapestTime, type Instant } from '@mikor/schedule';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Catalogue } from '../../shared/i18n/catalogues';
import { formatDateTime } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { cardStyles } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { Section } from '../../shared/ui/Section';
import { Touchable } from '../../shared/ui/Touchable';
import { useAnnouncement } from '../../shared/ui/use-announcement';
import { ValueRow } from '../../shared/ui/ValueRow';
import type { RefreshResult } from '../../store/app-state';
import { useAppState, useNow, useRuntime } from '../../store/hooks';
import { refreshSchedule } from '../../store/schedule-refresh';

function formatLastCheck(checkedAt: Instant | undefined, now: Instant, strings: Catalogue): string {
  if (checkedAt === undefined) return strings.settings.notLoaded;
  if (getBudapestDate(checkedAt) !== getBudapestDate(now)) return formatDateTime(checkedAt, strings);
  return `${strings.common.today}, ${formatBudapestTime(checkedAt)}`;
}

function RefreshRow() {
  const runtime = useRuntime();
  const strings = useStrings();
  const { colors } = useTheme();
  const isRefreshing = useAppState((state) => state.pendingRefresh !== undefined);
  const [result, setResult] = useState<RefreshResult>();
  const resultText = result && !isRefreshing ? strings.settings.refreshResults[result] : undefined;
  const resultColor = result === 'failed' ? colors.warning : colors.textSecondary;
  useAnnouncement(resultText);

  function handlePress() {
    setResult(undefined);
    void refreshSchedule(runtime).then(setResult);
  }

  return (
    <Touchable aria-busy={isRefreshing} onPress={handlePress} style={cardStyles.row}>
      {isRefreshing ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon name="refresh" size={20} />}
      <View style={styles.texts}>
        <AppText weight="semibold" style={styles.text}>
          {isRefreshing ? strings.settings.refreshing : strings.settings.refresh}
        </AppText>
        {resultText && (
          <View style={styles.result}>
            <Icon name={result === 'failed' ? 'warning' : 'check'} size={16} color={resultColor} />
            <AppText variant="caption" color={resultColor} style={styles.text}>
              {resultText}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function ScheduleSection() {
  const strings = useStrings();
  const now = useNow();
  const version = useAppState((state) => state.schedule?.scheduleVersion);
  const lastCheckedAt = useAppState((state) => state.lastCheckedAt);
  return (
    <Section title={strings.settings.schedule}>
      {version !== undefined && <ValueRow label={strings.settings.version} value={String(version)} />}
      <ValueRow label={strings.settings.lastUpdated} value={formatLastCheck(lastCheckedAt, now, strings)} />
      <RefreshRow />
    </Section>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  result: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
