import { useStrings } from '../i18n/use-strings';
import { useAppNavigation } from '../routes';
import { IconButton } from '../ui/IconButton';

export function BackButton({ color }: { color?: string }) {
  const strings = useStrings();
  const navigation = useAppNavigation();
  return <IconButton icon="back" size={20} color={color} label={strings.common.back} onPress={navigation.goBack} />;
}
