import { ScrollView, View } from 'react-native';

import type { Passage, PassageCategory } from '@/api/types';
import { Chip } from '@/components/Chip';
import { CATEGORY_DISPLAY } from '@/helpers/categories';

const CATEGORIES = ['person', 'vehicle', 'animal', 'other'] as const;

interface CategoryFilterProps {
  passages: readonly Passage[];
  /** `null` selects all. */
  selectedCategory: PassageCategory | null;
  onSelect: (category: PassageCategory | null) => void;
}

export const CategoryFilter = ({
  passages,
  selectedCategory,
  onSelect,
}: CategoryFilterProps) => (
  <View role="radiogroup" aria-label="Show">
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1.5 px-4"
    >
      <Chip
        label="All"
        selected={selectedCategory === null}
        onPress={() => onSelect(null)}
      />
      {CATEGORIES.map((category) => {
        const count = passages.filter(
          (passage) => passage.category === category,
        ).length;
        const selected = category === selectedCategory;
        if (category === 'other' && count === 0 && !selected) return null;
        const { pluralLabel, icon } = CATEGORY_DISPLAY[category];
        return (
          <Chip
            key={category}
            label={pluralLabel}
            aria-label={`${pluralLabel}, ${count}`}
            icon={icon}
            iconColor={category}
            count={count}
            selected={selected}
            onPress={() => onSelect(category)}
          />
        );
      })}
    </ScrollView>
  </View>
);
