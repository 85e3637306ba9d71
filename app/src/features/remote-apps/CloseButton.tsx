import { View } from 'react-native';
import { IconButton } from '../../kit/IconButton';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { spacing } from '../../theme/metrics';

export function CloseButton() {
  const { goBack } = useAppNavigation();
  return (
    <View style={{ marginHorizontal: spacing.sm }}>
      <IconButton icon="close" label="Close" isFilled onPress={goBack} />
    </View>
  );
}
