import { IconButton } from '../../kit/IconButton';
import { useAppNavigation } from '../../navigation/use-app-navigation';

export function CloseButton() {
  const { goBack } = useAppNavigation();
  return <IconButton icon="close" label="Close" isFilled onPress={goBack} />;
}
