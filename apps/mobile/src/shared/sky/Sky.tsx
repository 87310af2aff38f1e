import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { FIXED_COLORS } from '../theme/tokens';
import { SKY_PALETTES, type SkyName } from './sky-palettes';

const ARTWORK_WIDTH = 390;
const ARTWORK_HEIGHT = 420;

const BACK_DUNE = 'M0 392c50-16 96-14 150-4s96-4 140-12 74-2 100 6v38H0z';
const MIDDLE_DUNE = 'M0 398c60 8 110 8 170 0s140-16 220-2v24H0z';
const FRONT_DUNE = 'M0 406c70-8 130 0 200 4s130-10 190-8v18H0z';
const MOON = 'M262 318a19 19 0 1 0 22 25 16 16 0 0 1-22-25z';
const MOON_COLOR = '#F2EEFF';
const PALM =
  'M-2 0C0-14 1-28 6-41l2.4.8C5-27 4-14 3.5 0zM7-41C0-50-11-49-18-40c8-4 16-4 25-1zM7-41c-8-2-17 3-19 13 5-7 11-11 19-13z' +
  'M7-41c-1-8-6-14-14-15 6 4 10 9 14 15zM7-41c3-9 10-13 18-11-7 1-13 5-18 11zM7-41c9-5 19-2 24 7-8-5-15-7-24-7z' +
  'M7-41c8 1 14 7 14 17-3-7-8-13-14-17z';

function createCirclePath(centreX: number, centreY: number, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${centreX - radius} ${centreY}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0z`;
}

/** One path for each brightness, because a night sky of separate circles is a quarter of the screen's nodes. */
function StarField({ count, width, limitY }: { count: number; width: number; limitY: number }) {
  // Irrational steps scatter the stars evenly, and identically on every render.
  const stars = Array.from({ length: count }, (_, index) =>
    createCirclePath(
      ((index * 0.618034 + 0.05) % 1) * width,
      ((index * index * 0.414214 + 0.1) % 1) * limitY,
      index % 5 === 0 ? 1.2 : 0.7,
    ),
  );
  return (
    <>
      <Path d={stars.filter((_, index) => index % 3 === 0).join('')} fill={FIXED_COLORS.light} opacity={0.85} />
      <Path d={stars.filter((_, index) => index % 3 !== 0).join('')} fill={FIXED_COLORS.light} opacity={0.45} />
    </>
  );
}

interface SkyProps {
  name: SkyName;
  width: number;
  /** Enlarges the whole scene. */
  zoom?: number;
  /** Moves the sun or moon to the left, clear of the buttons of a centred column. */
  sunInset?: number;
}

/** Fills its parent, anchored at the bottom. The dunes stretch to `width`; the sun and palms keep their size. */
export const Sky = memo(function Sky({ name, width: displayWidth, zoom = 1, sunInset = 0 }: SkyProps) {
  const width = displayWidth / zoom;
  const { gradient, dunes, palms, sun, starCount, starLimitY } = SKY_PALETTES[name];
  const gradientId = useId();
  const stretch = `scale(${width / ARTWORK_WIDTH} 1)`;
  const alignRight = `translate(${width - ARTWORK_WIDTH} 0)`;

  return (
    <View aria-hidden style={[styles.container, { backgroundColor: gradient[0] }]}>
      <View>
        <Svg width={displayWidth} height={ARTWORK_HEIGHT * zoom} viewBox={`0 0 ${width} ${ARTWORK_HEIGHT}`}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0.3} stopColor={gradient[0]} />
              <Stop offset={0.68} stopColor={gradient[1]} />
              <Stop offset={0.97} stopColor={gradient[2]} />
            </LinearGradient>
          </Defs>
          <Rect width={width} height={ARTWORK_HEIGHT} fill={`url(#${gradientId})`} />
          {starCount > 0 && <StarField count={starCount} width={width} limitY={starLimitY} />}
          <G transform={`translate(${width - ARTWORK_WIDTH - sunInset} 0)`}>
            {sun && <Circle cx={268} cy={sun.centreY} r={44} fill={sun.color} opacity={0.25} />}
            {sun ? <Circle cx={268} cy={sun.centreY} r={27} fill={sun.color} /> : <Path d={MOON} fill={MOON_COLOR} />}
          </G>
          <Path d={BACK_DUNE} fill={dunes[0]} transform={stretch} />
          <Path d={MIDDLE_DUNE} fill={dunes[1]} transform={stretch} />
          <G transform={alignRight} fill={palms}>
            <Path d={PALM} transform="translate(338 406) scale(1.05)" />
            <Path d={PALM} transform="translate(362 407) scale(0.7)" />
          </G>
          <Path d={FRONT_DUNE} fill={dunes[2]} transform={stretch} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', justifyContent: 'flex-end', alignItems: 'flex-end' },
});
