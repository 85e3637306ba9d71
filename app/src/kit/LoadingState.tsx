import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface LoadingStateProps {
  message?: string;
}

export function LoadingState({ message }: LoadingStateProps) {
  return (
    <View style={styles.state}>
      <Spinner size="large" />
      {message ? (
        <Text color="muted" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.section,
  },
});
