import type { OfficialLink } from '../../release-config';
import { useRuntime } from '../../store/hooks';
import { useStrings } from '../i18n/use-strings';
import { useTheme } from '../theme/use-theme';
import { AppText } from '../ui/AppText';
import { cardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layout-styles';
import { Touchable } from '../ui/Touchable';

export function OfficialLinkRow({ link }: { link: OfficialLink }) {
  const { dependencies } = useRuntime();
  const strings = useStrings();
  const { colors } = useTheme();
  return (
    <Touchable role="link" onPress={() => dependencies.openUrl(link.url)} style={cardStyles.row}>
      <AppText weight="semibold" style={layoutStyles.fill}>
        {strings.language === 'hu' ? link.labelHu : link.labelEn}
      </AppText>
      <Icon name="externalLink" size={18} color={colors.textSecondary} />
    </Touchable>
  );
}
