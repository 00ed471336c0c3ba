import type { Tournament } from '@boxing/core/schemas/public';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../../hooks/queries';
import { useHallDay } from '../../hooks/useHallDay';
import { Loaded } from '../frame/Loaded';
import { EmptyNote } from '../kit';
import { CategoryFilters } from './CategoryFilters';
import { Draw } from './Draw';
import { Medallists } from './Medallists';

function CategoryBracket({ categoryId, today }: { categoryId: string; today: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useQuery(queries.bracket(categoryId))}>
      {(bracket) => {
        if (bracket.bouts.length > 0)
          return (
            <>
              <Medallists medals={bracket.medals} />
              <Draw bracket={bracket} today={today} />
            </>
          );
        return bracket.category.published && bracket.category.boxerCount === 1 ? (
          <EmptyNote
            icon="person"
            title={t('boxing.standing.no_opponent')}
            text={t('tournament.loneEntrant')}
          />
        ) : (
          <EmptyNote icon="account-tree" title={t('tournament.notDrawn')} text={t('tournament.drawHint')} />
        );
      }}
    </Loaded>
  );
}

interface BracketsProps {
  tournament: Tournament;
  categoryId: string | undefined;
  onChoose: (categoryId: string) => void;
}

export function Brackets({ tournament, categoryId, onChoose }: BracketsProps): ReactNode {
  const today = useHallDay(tournament.utcOffset);
  const { t } = useTranslation();
  return (
    <Loaded query={useQuery(queries.categories(tournament.id))}>
      {({ categories }) => {
        const current =
          categories.find(({ id }) => id === categoryId) ??
          categories.find(({ published, boxerCount }) => published && boxerCount > 1) ??
          categories[0];
        if (!current)
          return (
            <EmptyNote
              icon="account-tree"
              title={t('tournament.noCategories')}
              text={t('tournament.drawHint')}
            />
          );
        return (
          <>
            <CategoryFilters categories={categories} current={current} onChoose={onChoose} />
            <CategoryBracket key={current.id} categoryId={current.id} today={today} />
          </>
        );
      }}
    </Loaded>
  );
}
