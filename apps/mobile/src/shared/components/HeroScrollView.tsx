import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../ui/layout-styles';
import { USE_NATIVE_DRIVER } from '../ui/motion';

const FADE_DISTANCE = 16;

export interface HeroScrollViewProps {
  /** The colour of the header, which the status bar keeps when the header scrolls away. */
  statusBarColor: string;
  children: ReactNode;
}

/** A scroll view whose coloured header extends under the status bar. */
export function HeroScrollView({ statusBarColor, children }: HeroScrollViewProps) {
  const insets = useSafeAreaInsets();
  const [scrollY] = useState(() => new Animated.Value(0));
  const opacity = scrollY.interpolate({ inputRange: [0, FADE_DISTANCE], outputRange: [0, 1], extrapolate: 'clamp' });
  const handleScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
    useNativeDriver: USE_NATIVE_DRIVER,
  });

  return (
    <View style={layoutStyles.fill}>
      <Animated.ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      >
        {children}
      </Animated.ScrollView>
      <Animated.View style={[styles.backdrop, { height: insets.top, backgroundColor: statusBarColor, opacity }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 20 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
