import { useEffect, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../shared/components/Screen';
import { TabHeader } from '../../shared/components/TabHeader';
import { useStrings } from '../../shared/i18n/use-strings';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Icon } from '../../shared/ui/Icon';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { useAnnouncement } from '../../shared/ui/use-announcement';
import { WarningNote } from '../../shared/ui/WarningNote';
import { usePhoneRuntime } from '../../store/hooks';
import { QrPoster } from './QrPoster';

const CONFIRMATION_TIMEOUT_MS = 2500;

function ShareLinkButton() {
  const { dependencies } = usePhoneRuntime();
  const strings = useStrings();
  const [hasFailed, setHasFailed] = useState(false);

  function handlePress() {
    setHasFailed(false);
    dependencies
      .openShareSheet({ message: strings.share.message, url: dependencies.shareUrl })
      .catch(() => setHasFailed(true));
  }

  return (
    <>
      <Button
        label={strings.share.shareLink}
        renderIcon={(color) => (
          <Icon name={Platform.OS === 'android' ? 'shareAndroid' : 'shareIos'} size={20} color={color} />
        )}
        onPress={handlePress}
      />
      {hasFailed && <WarningNote message={strings.share.failed} />}
    </>
  );
}

function CopyLinkButton() {
  const { dependencies } = usePhoneRuntime();
  const strings = useStrings();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? strings.share.copied : undefined);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function handlePress() {
    dependencies.copyText(dependencies.shareUrl);
    dependencies.playHaptic?.();
    setIsCopied(true);
  }

  return (
    <Button
      variant="secondary"
      label={isCopied ? strings.share.copied : strings.share.copyLink}
      renderIcon={(color) => <Icon name={isCopied ? 'check' : 'copy'} size={20} color={color} />}
      onPress={handlePress}
    />
  );
}

export function ShareScreen() {
  const { dependencies } = usePhoneRuntime();
  const strings = useStrings();
  const { colors } = useTheme();
  return (
    <Screen>
      <TabHeader title={strings.tabs.share} />
      <ScrollView contentContainerStyle={[layoutStyles.paddedColumn, styles.content]}>
        <QrPoster url={dependencies.shareUrl} />
        <View style={styles.caption}>
          <AppText role="heading" variant="heading" style={layoutStyles.centredText}>
            {strings.share.heading}
          </AppText>
          <AppText color={colors.textSecondary} style={layoutStyles.centredText}>
            {strings.share.caption}
          </AppText>
        </View>
        <ShareLinkButton />
        <CopyLinkButton />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: 20, gap: 10 },
  caption: { paddingHorizontal: 20, paddingVertical: 10, gap: 4 },
});
