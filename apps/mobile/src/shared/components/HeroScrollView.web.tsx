import { ScrollView, StyleSheet } from 'react-native';
import type { HeroScrollViewProps } from './HeroScrollView';

/** A web page does not extend under the status bar, so it needs no animated backdrop. */
export function HeroScrollView({ children }: HeroScrollViewProps) {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: 20 } });
