import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Found } from '../../hooks/search';
import { Banner, EmptyNote, Text } from '../kit';
import { useLook } from '../theme';

const NAMED_TOURNAMENTS = 3;

interface VerdictProps {
  found: Found;
  onRemoveFilter?: () => void;
}

function Outcome({
  found: { total, hidden, similar, savedTournaments },
  onRemoveFilter,
}: VerdictProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  if (total > 0) {
    return (
      <Text role="status" variant="label" color="quiet" style={tw`px-1`}>
        {t('search.found', { count: total })}
      </Text>
    );
  }
  // Offline, the boxer may well exist in a tournament that this phone never opened.
  const none = savedTournaments
    ? ({ icon: 'cloud-off', title: t('search.offline.none'), text: t('search.offline.noneHint') } as const)
    : ({
        icon: 'search-off',
        title: t('search.none'),
        text: t(similar.length > 0 ? 'search.similarHint' : 'search.noneHint'),
      } as const);
  const note =
    hidden > 0 && onRemoveFilter
      ? ({
          icon: 'filter-alt-off',
          title: t('search.filter.hiddenTitle'),
          text: t('search.filter.hidden', { count: hidden }),
          action: { title: t('search.filter.showAll'), onPress: onRemoveFilter },
        } as const)
      : none;
  if (similar.length > 0) return <Banner {...note} tone="neutral" />;
  return (
    <View role="status">
      <EmptyNote {...note} tone="neutral" />
    </View>
  );
}

/** What stands above the rows: how many there are, or why there are none, and what an offline search covers. */
export function Verdict(props: VerdictProps): ReactNode {
  const { t } = useTranslation();
  const names = props.found.savedTournaments?.map(({ name }) => name) ?? [];
  const listed = names.slice(0, NAMED_TOURNAMENTS).join(', ') + (names.length > NAMED_TOURNAMENTS ? '…' : '');
  return (
    <>
      {names.length > 0 && (
        <Banner icon="phone-iphone" tone="neutral" text={t('search.offline.covers', { names: listed })} />
      )}
      <Outcome {...props} />
    </>
  );
}
