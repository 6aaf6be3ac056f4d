import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { formatNumber } from '../../core/format';
import type { PageRange, PageRangeResult } from '../../core/pageRange';
import { spacing } from '../../theme';

/** What the user typed, which may not be a valid range yet. */
export interface PageRangeInput extends Record<keyof PageRange, string> {
  isAllPages: boolean;
}

const SCOPE_OPTIONS = [
  { value: true, label: 'All pages' },
  { value: false, label: 'Page range' },
];

const FIELDS = [
  { field: 'pageFrom', label: 'From page' },
  { field: 'pageTo', label: 'To page' },
] as const;

interface PageRangeFieldsProps {
  input: PageRangeInput;
  result: PageRangeResult;
  pageCount: number;
  onChange: (input: PageRangeInput) => void;
}

export function describeRangeProblem(
  problem: 'outOfRange' | 'reversed',
  pageCount: number,
): string {
  return problem === 'reversed'
    ? 'The range cannot end before it starts'
    : `Enter a page from 1 to ${formatNumber(pageCount)}`;
}

export function PageRangeFields({ input, result, pageCount, onChange }: PageRangeFieldsProps) {
  return (
    <View style={styles.fields}>
      <SegmentedControl
        accessibilityLabel="Pages"
        options={SCOPE_OPTIONS}
        value={input.isAllPages}
        onChange={(isAllPages) => onChange({ ...input, isAllPages })}
      />
      {!input.isAllPages && (
        <View style={styles.row}>
          {FIELDS.map(({ field, label }) => (
            <View key={field} style={styles.field}>
              <TextField
                label={label}
                value={input[field]}
                inputMode="numeric"
                returnKeyType="done"
                // Focus scrolls the new fields into view.
                autoFocus={field === 'pageFrom'}
                selectTextOnFocus
                error={
                  'problem' in result && result.field === field
                    ? describeRangeProblem(result.problem, pageCount)
                    : undefined
                }
                onChangeText={(text) => onChange({ ...input, [field]: text })}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
