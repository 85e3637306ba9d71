import { categorySchema, type Category } from '@tuckloft/core/contract/models/file-entry';
import { memo } from 'react';
import { Chip } from '../../../kit/Chip';
import { HorizontalStrip } from './HorizontalStrip';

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

export const CategoryChips = memo(function CategoryChips({
  category,
  onChange,
}: CategoryChipsProps) {
  return (
    <HorizontalStrip role="radiogroup" aria-label="Kind of file">
      {[undefined, ...categorySchema.options].map((option) => (
        <Chip
          key={option ?? 'all'}
          label={option ? CATEGORY_LABELS[option] : 'All'}
          isSelected={option === category}
          onPress={() => onChange(option)}
        />
      ))}
    </HorizontalStrip>
  );
});
