import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { Divider } from './Divider';

/** A surface that puts a hairline between its rows. */
export function Card({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 10 },
});

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.card, paddingHorizontal: 14 } });
