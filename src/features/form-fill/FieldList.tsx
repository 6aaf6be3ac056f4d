import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import Calculator from 'lucide-react-native/icons/calculator';
import { useCallback, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import type { LabeledField } from '../../pdf/forms/arrangeFields';
import { spacing } from '../../theme';
import { FieldRow } from './FieldRow';
import type { FormStore } from './formStore';
import type { LabeledForm } from './loadForm';

const FREE_SPACE_ABOVE_FRACTION = 0.25;

function CalculationNotice() {
  return (
    <Banner
      chip={{ icon: Calculator, color: 'orange' }}
      title="Totals are not worked out here"
      message="This form uses scripts, which Sheaf does not run. Check its totals yourself."
      style={styles.notice}
    />
  );
}

/** The virtualized fields under a heading per page. It keeps the active field in view. */
export function FieldList({ form, store }: { form: LabeledForm; store: FormStore }) {
  const { fields } = form;
  const listRef = useRef<FlashListRef<LabeledField>>(null);
  const listHeight = useRef(0);
  const [initialIndex] = useState(store.getState().activeIndex);

  const revealActiveField = useCallback(() => {
    const index = store.getState().activeIndex;
    const list = listRef.current;
    const row = list?.getLayout(index);
    if (!list || !row) return;
    const top = row.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
    const freeHeight = listHeight.current - row.height;
    if (top >= 0 && top <= freeHeight) return;
    const viewOffset = -Math.max(freeHeight, 0) * FREE_SPACE_ABOVE_FRACTION;
    void list.scrollToIndex({ index, viewOffset, animated: true });
  }, [store]);

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        const hasNewErrors = state.errors.size > previous.errors.size;
        if (state.isFocusPending || hasNewErrors) revealActiveField();
      }),
    [store, revealActiveField],
  );

  /** The list shrinks when the keyboard opens. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < listHeight.current;
    listHeight.current = layout.height;
    if (hasShrunk) revealActiveField();
  }

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<LabeledField>) => {
      const { pageIndex } = item.location;
      return (
        <View style={styles.row}>
          {pageIndex !== fields[index - 1]?.location.pageIndex && (
            <Text role="heading" variant="label" color="textSecondary">
              Page {pageIndex + 1}
            </Text>
          )}
          {/* The key stops a recycled row from carrying the focus over to another field. */}
          <FieldRow key={item.fieldName} store={store} field={item} index={index} />
        </View>
      );
    },
    [fields, store],
  );

  return (
    <View style={styles.list} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={fields}
        renderItem={renderItem}
        keyExtractor={(field) => field.fieldName}
        initialScrollIndex={initialIndex || undefined}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={form.hasCalculations ? CalculationNotice : undefined}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  notice: { marginTop: spacing.md },
  row: { gap: spacing.sm, paddingTop: spacing.lg },
});
