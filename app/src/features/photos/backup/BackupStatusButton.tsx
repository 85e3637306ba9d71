import { StyleSheet } from 'react-native';
import { Icon } from '../../../kit/Icon';
import { Text } from '../../../kit/Text';
import { Touchable } from '../../../kit/Touchable';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { usePlatform } from '../../../platform/use-platform';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { useBackupSummary } from './use-backup-summary';

/** The backup's state in a word or two. It opens Photo backup. */
export function BackupStatusButton() {
  const { gallery, directories } = usePlatform().photos;
  const { openScreen } = useAppNavigation();
  const { icon, color, shortTitle } = useBackupSummary();
  if (!gallery && !directories) return null;
  return (
    <Touchable
      aria-label={`Backup: ${shortTitle}`}
      onPress={() => openScreen('PhotoBackup')}
      style={styles.button}
    >
      <Icon name={icon} size={20} color={color} />
      <Text
        variant="detailStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        isTabular
      >
        {shortTitle}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
  },
});
