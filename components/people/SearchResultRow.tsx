import type { ReactElement } from 'react';

import { Typography, type ListRowProps } from '@/components/ui';
import { hasMatch, highlightPinyin, highlightText } from '@/utils/directory/highlights';
import type { SearchEntry, SearchTerm } from '@/utils/directory/search';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

import { HighlightedText } from './HighlightedText';
import { PersonRow } from './PersonRow';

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
  const pinyinMatch = highlightPinyin(person, terms);
  const matchedDetails = [person.duties, formatPhone(person.phone), person.officePhone].filter((detail) =>
    hasMatch(highlightText(detail, terms)),
  );
  const subtitle = [joinDetails(departmentPath, person.title), joinDetails(...matchedDetails)].join('\n').trim();
  return (
    <PersonRow
      person={person}
      title={
        <>
          <HighlightedText hasFill segments={pinyinMatch?.name ?? highlightText(person.name, terms)} />
          {pinyinMatch && (
            <Typography variant="bodySmall" color="textSecondary">
              {'  '}
              <HighlightedText segments={pinyinMatch.pinyin} />
            </Typography>
          )}
        </>
      }
      subtitle={subtitle && <HighlightedText segments={highlightText(subtitle, terms)} />}
      {...rowProps}
    />
  );
}
