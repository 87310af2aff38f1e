import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../i18n/use-strings';
import { useAppNavigation } from '../routes';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useIsWideLayout } from '../ui/wide-layout';
import { HeaderBar } from './HeaderBar';
import { LanguageToggle } from './LanguageToggle';

interface TabHeaderProps {
  title: string;
  color?: string;
  isFullWidth?: boolean;
  /** Buttons before the language toggle. */
  children?: ReactNode;
}

export function TabHeader({ title, color, isFullWidth, children }: TabHeaderProps) {
  const strings = useStrings();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  return (
    <HeaderBar isFullWidth={isFullWidth}>
      <AppText role="heading" variant="title" color={color} numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {!isWide && (
        <>
          {children}
          <LanguageToggle color={color} />
          <IconButton
            icon="settings"
            color={color}
            label={strings.settings.title}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, paddingLeft: 10 } });
