import type { Category } from '@boxing/core/schemas/public';
import type { Translate } from '@boxing/core/texts/translator';
import { CATEGORY_FILTERS, filterChoices, type CategoryFilter } from '@boxing/core/tournament/filters';
import { weightClassName } from '@boxing/core/wording/boxing';
import { capitalized } from '@boxing/core/wording/phrases';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips, Icon, Sheet, Text, Touch } from '../kit';
import { useLook } from '../theme';

function valueName(t: Translate, category: Category, filter: CategoryFilter): string {
  if (filter === 'sex') return capitalized(t(`boxing.sex.${category.sex}`));
  if (filter === 'level') return capitalized(t(`boxing.level.${category.level}`));
  return filter === 'ageGroup' ? category.ageGroup : capitalized(weightClassName(t, category.weightClass));
}

interface FiltersProps {
  categories: Category[];
  current: Category;
  onChoose: (categoryId: string) => void;
}

/** Four tiles that name the category. Each opens its own choices. */
export function CategoryFilters({ categories, current, onChoose }: FiltersProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const [open, setOpen] = useState<CategoryFilter | null>(null);
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {CATEGORY_FILTERS.map((filter) => (
        <Touch
          key={filter}
          onPress={() => setOpen(filter)}
          style={tw`grow basis-2/5 flex-row items-center rounded-xl border border-line bg-card py-1.5 pl-3 pr-1.5`}
        >
          <View style={tw`flex-1`}>
            <Text variant="tiny" color="quiet">
              {t(`tournament.filters.${filter}`)}
            </Text>
            <Text variant="label" maxFontSizeMultiplier={1.5}>
              {valueName(t, current, filter)}
            </Text>
          </View>
          <Icon name="expand-more" />
        </Touch>
      ))}
      {open && (
        <Sheet visible title={t(`tournament.filters.${open}`)} onClose={() => setOpen(null)}>
          <Chips
            wrap
            label={t(`tournament.filters.${open}`)}
            options={filterChoices(categories, current, open).map((category) => ({
              value: category.id,
              title: valueName(t, category, open),
            }))}
            value={current.id}
            onChange={(categoryId) => {
              setOpen(null);
              onChoose(categoryId);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
