import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../theme/tokens';

const centredColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: centredColumn,
  paddedColumn: { ...centredColumn, paddingHorizontal: SCREEN_MARGIN },
  centredText: { textAlign: 'center' },
});
