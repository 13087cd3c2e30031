import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Typography, type ListRowProps } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { hasMatch, highlightPinyin, highlightText } from '@/utils/directory/highlights';
import type { SearchEntry, SearchTerm } from '@/utils/directory/search';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

import { HighlightedText } from './HighlightedText';
import { LeaderBadge } from './LeaderBadge';
import { PersonRow } from './PersonRow';

// A longer name leaves no room for its pinyin.
const MAX_DISPLAYED_SYLLABLE_COUNT = 4;

interface SearchResultRowProps extends Partial<ListRowProps> {
  entry: SearchEntry;
  terms: SearchTerm[];
}

/** A person with the matched text highlighted. Pinyin, duties and numbers appear only when they match. */
export function SearchResultRow({
  entry: { person, departmentPath },
  terms,
  ...rowProps
}: SearchResultRowProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const pinyinMatch = highlightPinyin(person, terms);
  const pinyinFits = person.namePinyin.length <= MAX_DISPLAYED_SYLLABLE_COUNT && !(isNarrowScreen && person.isLeader);
  const showsPinyin = pinyinMatch !== null && pinyinFits;
  const matchedDetails = [person.duties, formatPhone(person.phone), person.officePhone].filter((detail) =>
    hasMatch(highlightText(detail, terms)),
  );
  const subtitle = [joinDetails(departmentPath, person.title), joinDetails(...matchedDetails)].join('\n').trim();
  return (
    <PersonRow
      person={person}
      title={<HighlightedText hasFill segments={pinyinMatch?.name ?? highlightText(person.name, terms)} />}
      badge={
        <Row gap={spacing.sm} style={showsPinyin && styles.remainingWidth}>
          {showsPinyin && (
            <Typography variant="bodySmall" color="textSecondary" numberOfLines={1}>
              <HighlightedText segments={pinyinMatch.pinyin} />
            </Typography>
          )}
          {person.isLeader && <LeaderBadge />}
        </Row>
      }
      subtitle={subtitle && <HighlightedText segments={highlightText(subtitle, terms)} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  // Long pinyin is truncated, so that the name does not wrap.
  remainingWidth: { flex: 1 },
});
