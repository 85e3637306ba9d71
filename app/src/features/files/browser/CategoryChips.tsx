import { categorySchema, type Category } from '@tuckloft/core/contract/models/file-entry';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../kit/Chip';
import { spacing } from '../../../theme/metrics';

const CATEGORY_LABELS: Record<Category, string> = {
  image: 'Images',
  video: 'Videos',
  music: 'Music',
  document: 'Documents',
  other: 'Other',
};

interface CategoryChipsProps {
  category: Category | undefined;
  onChange(category: Category | undefined): void;
}

export function CategoryChips({ category, onChange }: CategoryChipsProps) {
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Kind of file"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {[undefined, ...categorySchema.options].map((option) => (
        <Chip
          key={option ?? 'all'}
          label={option ? CATEGORY_LABELS[option] : 'All'}
          isSelected={option === category}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
