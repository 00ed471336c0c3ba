import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Found } from '../../hooks/search';
import { Banner, EmptyNote, IconLine, Text } from '../kit';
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
      <Text variant="label" color="quiet" style={tw`px-1`}>
        {t('search.found', { count: total })}
      </Text>
    );
  }
  if (hidden > 0 && onRemoveFilter) {
    const Note = similar.length > 0 ? Banner : EmptyNote;
    return (
      <Note
        icon="filter-alt-off"
        tone="green"
        title={t('search.filter.hiddenTitle')}
        text={t('search.filter.hidden', { count: hidden })}
        action={{ title: t('search.filter.showAll'), onPress: onRemoveFilter }}
      />
    );
  }
  // Offline, the boxer may well exist in a tournament that this phone never opened.
  const title = t(savedTournaments ? 'search.offline.none' : 'search.none');
  if (similar.length > 0) {
    return (
      <View style={tw`px-1`}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="quiet">
          {t('search.similarHint')}
        </Text>
      </View>
    );
  }
  const text = t(savedTournaments ? 'search.offline.noneHint' : 'search.noneHint');
  return (
    <EmptyNote
      icon={savedTournaments ? 'cloud-off' : 'search-off'}
      tone="neutral"
      title={title}
      text={text}
    />
  );
}

/** What stands above the rows: how many there are, or why there are none, and what an offline search covers. */
export function Verdict(props: VerdictProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const names = props.found.savedTournaments?.map(({ name }) => name) ?? [];
  const listed = names.slice(0, NAMED_TOURNAMENTS).join(', ') + (names.length > NAMED_TOURNAMENTS ? '…' : '');
  return (
    <View role="status" style={tw`gap-2`}>
      {names.length > 0 && (
        <IconLine icon="phone-iphone">{t('search.offline.covers', { names: listed })}</IconLine>
      )}
      <Outcome {...props} />
    </View>
  );
}
