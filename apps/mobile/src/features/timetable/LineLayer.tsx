import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { layerStyles } from './grid-layers';

/** The width in which children draw their lines. */
export const LINE_LENGTH = 4;

interface LineLayerProps {
  top: number;
  width: number;
  height: number;
  children: ReactNode;
}

/**
 * An SVG of horizontal lines, drawn narrow and stretched to `width`. The phone rasterises an SVG at its layout size,
 * which for a whole grid would exceed Android's bitmap limit.
 */
export function LineLayer({ top, width, height, children }: LineLayerProps) {
  return (
    <View aria-hidden style={[layerStyles.lines, styles.layer, { top, transform: [{ scaleX: width / LINE_LENGTH }] }]}>
      <Svg width={LINE_LENGTH} height={height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { left: 0, width: LINE_LENGTH, transformOrigin: 'left' } });
