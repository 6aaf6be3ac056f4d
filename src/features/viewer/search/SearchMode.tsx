import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PageList, type PageListHandle } from '../../../components/page-list/PageList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../core/format';
import { getBoundingRect } from '../../../core/geometry';
import type { PageWord } from '../../../core/pageWords';
import { normalizeSearchText } from '../../../core/searchText';
import { describeError } from '../../../documents/errorMessages';
import { createThemedStyles, fixedColors, floatingShadow, spacing } from '../../../theme';
import type { ModeProps } from '../modeProps';
import { ViewerBar } from '../ViewerBar';
import { NoTextBanner } from '../words/NoTextBanner';
import { loadPageWords } from '../words/usePageWords';
import { QuadMarks, WordLayer } from '../words/WordLayer';
import { findMatchQuads } from './matches';
import { useSearch } from './useSearch';

interface MatchMarksProps {
  words: readonly PageWord[];
  normalizedQuery: string;
  currentIndex: number | undefined;
  scale: number;
}

function MatchMarks({ words, normalizedQuery, currentIndex = -1, scale }: MatchMarksProps) {
  const matches = useMemo(() => findMatchQuads(words, normalizedQuery), [words, normalizedQuery]);
  const currentQuads = matches[currentIndex];
  const otherQuads = matches.filter((quads) => quads !== currentQuads).flat();
  return (
    <>
      <QuadMarks testID="matches" quads={otherQuads} scale={scale} color={fixedColors.match} />
      {currentQuads && (
        <QuadMarks
          testID="current-match"
          quads={currentQuads}
          scale={scale}
          color={fixedColors.currentMatch}
        />
      )}
    </>
  );
}

interface SearchModeProps extends ModeProps {
  query: string;
  onQueryChange: (query: string) => void;
}

export function SearchMode({
  renderedDocument,
  pageIndex,
  query,
  onQueryChange,
  onPageChange,
  onRunOcr,
  onClose,
}: SearchModeProps) {
  const styles = useStyles();
  const listRef = useRef<PageListHandle>(null);
  const [startsEmpty] = useState(query === '');
  const normalizedQuery = normalizeSearchText(query);
  const search = useSearch(renderedDocument, normalizedQuery, pageIndex);
  const { currentMatch, matchCount, stepToMatch } = search;
  const isPartial = normalizedQuery !== '' && !search.isComplete;
  const isSearching = isPartial && !search.error;
  const showsCount = query.trim() !== '' && (matchCount > 0 || !isPartial);

  useEffect(() => {
    if (!currentMatch) return undefined;
    const controller = new AbortController();
    loadPageWords(renderedDocument, currentMatch.pageIndex, controller.signal).then(
      (words) => {
        const quads = findMatchQuads(words, normalizedQuery)[currentMatch.matchIndex];
        if (quads)
          listRef.current?.scrollToRect(currentMatch.pageIndex, getBoundingRect(quads.flat()));
      },
      () => {},
    );
    return () => controller.abort();
  }, [renderedDocument, normalizedQuery, currentMatch]);

  const header = (
    <ViewerBar>
      <SearchField
        placeholder="Search this PDF"
        value={query}
        autoFocus={startsEmpty}
        onChangeText={onQueryChange}
        style={styles.field}
        trailing={
          <Text variant="metadata" color="textSecondary" aria-live="polite" style={styles.count}>
            {showsCount && `${formatNumber(search.matchNumber)} of ${formatNumber(matchCount)}`}
            {showsCount && isPartial && '+'}
          </Text>
        }
      />
      <IconButton
        icon={ChevronUp}
        accessibilityLabel="Previous match"
        disabled={matchCount === 0}
        onPress={() => stepToMatch(-1)}
      />
      <IconButton
        icon={ChevronDown}
        accessibilityLabel="Next match"
        disabled={matchCount === 0}
        onPress={() => stepToMatch(1)}
      />
      <Button label="Done" variant="plain" size="small" onPress={onClose} style={styles.done} />
      {isSearching && (
        <View
          role="progressbar"
          aria-label="Searching"
          style={[styles.progress, { width: `${search.progressFraction * 100}%` }]}
        />
      )}
    </ViewerBar>
  );

  return (
    <Screen layout="fill" header={header} toolbar={<View />}>
      <PageList
        ref={listRef}
        renderedDocument={renderedDocument}
        initialPageIndex={pageIndex}
        onPageChange={onPageChange}
        onTap={() => Keyboard.dismiss()}
        renderOverlay={(page) =>
          Boolean(search.matchCounts[page.pageIndex]) && (
            <WordLayer renderedDocument={renderedDocument} pageIndex={page.pageIndex}>
              {(words) => (
                <MatchMarks
                  words={words}
                  normalizedQuery={normalizedQuery}
                  currentIndex={
                    currentMatch?.pageIndex === page.pageIndex ? currentMatch.matchIndex : undefined
                  }
                  scale={page.scale}
                />
              )}
            </WordLayer>
          )
        }
      />
      {search.error ? (
        <Banner
          chip={{ icon: TriangleAlert, color: 'red' }}
          title="The search stopped"
          message={describeError(search.error).message}
          action={{ label: 'Try again', onPress: search.retry }}
          style={styles.failure}
        />
      ) : (
        <NoTextBanner
          renderedDocument={renderedDocument}
          pageIndex={pageIndex}
          onRunOcr={onRunOcr}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flex: 1, marginLeft: spacing.sm, backgroundColor: colors.surfaceMuted },
  count: { paddingRight: spacing.sm, fontVariant: ['tabular-nums'] },
  done: { paddingHorizontal: spacing.sm },
  // The keyboard covers the bottom of the pages.
  failure: {
    ...floatingShadow,
    position: 'absolute',
    top: spacing.md,
    left: spacing.gutter,
    right: spacing.gutter,
  },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: -1,
    height: 2,
    backgroundColor: colors.primary,
  },
}));
