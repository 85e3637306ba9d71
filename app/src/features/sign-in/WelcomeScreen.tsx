import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { Mark } from '../../artwork/Mark';
import { BenefitRow } from '../../components/BenefitRow';
import { Button } from '../../kit/Button';
import { Screen } from '../../kit/Screen';
import { Text } from '../../kit/Text';
import { usePlatform } from '../../platform/use-platform';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/use-layout';
import { StorageModeButton } from '../storage-mode/StorageModeButton';
import type { SignInParamList } from './sign-in-params';

export function WelcomeScreen({ navigation }: NativeStackScreenProps<SignInParamList, 'Welcome'>) {
  const isWide = useLayout().hasTwoColumns;
  const { storageMode } = usePlatform();
  const buttons = (
    <>
      <Button label="Get started" onPress={() => navigation.navigate('SignIn')} />
      {storageMode && (
        <StorageModeButton
          storageMode={storageMode}
          onPress={() => navigation.navigate('StorageMode')}
        />
      )}
    </>
  );
  return (
    <Screen layout="form" leading={null} footer={!isWide && buttons}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Mark size={86} />
          <Text role="heading" variant="pageTitle">
            {'Welcome to\nTuckloft'}
          </Text>
        </View>
        <View style={styles.benefits}>
          <BenefitRow
            icon="backup"
            title="Your photos, safe at home"
            detail="Back up to a computer or spare phone that you already own."
          />
          <BenefitRow
            icon="lock"
            title="Private from anywhere"
            detail="Files travel encrypted between your devices, and are stored nowhere else."
          />
          <BenefitRow
            icon="people"
            title="Room for the family"
            detail="Everyone gets a private space, and one to share."
          />
        </View>
        {isWide && buttons}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.section,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.section,
  },
  heading: { gap: spacing.gutter },
  benefits: { gap: spacing.group },
});
