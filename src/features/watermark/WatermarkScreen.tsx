import Stamp from 'lucide-react-native/icons/stamp';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Slider } from '../../components/Slider';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { hasErrorCode } from '../../core/errors';
import { type PageRangeResult, parsePageRange } from '../../core/pageRange';
import { describeError } from '../../documents/errorMessages';
import { useOpenDocument } from '../../documents/useOpenDocument';
import { TextShaper } from '../../pdf/text/shaper';
import { addWatermark } from '../../pdf/watermark/addWatermark';
import { useServices } from '../../services/context';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { ToolStatus } from '../ToolStatus';
import { useDocumentEditor } from '../useDocumentEditor';
import { PagePreview } from './PagePreview';
import { describeRangeProblem, PageRangeFields, type PageRangeInput } from './PageRangeFields';
import { useShapedWatermark } from './useShapedWatermark';
import { WatermarkOverlay } from './WatermarkOverlay';

const MAX_TEXT_LENGTH = 80;
const DEFAULT_STYLE = { text: 'CONFIDENTIAL', opacityPercent: 30, rotationDeg: 45 };

function describeTextError(error: unknown): string {
  if (hasErrorCode(error, 'emptyText')) return 'Enter the text of the watermark';
  const { message, advice } = describeError(error);
  return hasErrorCode(error, 'unsupportedCharacters') ? advice : message;
}

function resolveRange(input: PageRangeInput, pageCount: number): PageRangeResult {
  return input.isAllPages
    ? { range: { pageFrom: 1, pageTo: pageCount } }
    : parsePageRange(input.pageFrom, input.pageTo, pageCount);
}

export function WatermarkScreen({ route }: ScreenProps<'Watermark'>) {
  const { documentId } = route.params;
  const { assetLoader } = useServices();
  const { document, renderedDocument, error, pageIndex, setPageIndex, retry } =
    useOpenDocument(documentId);
  const editor = useDocumentEditor(documentId, { chip: { icon: Stamp, color: 'orange' } });
  const pageCount = renderedDocument?.pageSizes.length ?? document?.pageCount ?? 1;

  const [style, setStyle] = useState(DEFAULT_STYLE);
  const [rangeInput, setRangeInput] = useState<PageRangeInput>({
    isAllPages: true,
    pageFrom: '1',
    pageTo: String(pageCount),
  });
  const [shaper] = useState(() => new TextShaper(assetLoader));
  const { shapedWatermark, error: textError } = useShapedWatermark(shaper, style.text);
  const guard = useLeaveGuard(style !== DEFAULT_STYLE || !rangeInput.isAllPages, {
    title: 'Discard this watermark?',
    message: 'It has not been added to the PDF.',
  });

  const { text, opacityPercent, rotationDeg } = style;
  const opacity = opacityPercent / 100;
  const rangeResult = resolveRange(rangeInput, pageCount);
  const isOutsideRange = (result: PageRangeResult) =>
    'range' in result &&
    (pageIndex + 1 < result.range.pageFrom || pageIndex >= result.range.pageTo);

  function changeStyle<Key extends keyof typeof style>(key: Key, value: (typeof style)[Key]) {
    setStyle((current) => (current[key] === value ? current : { ...current, [key]: value }));
  }

  function changeRange(input: PageRangeInput) {
    setRangeInput(input);
    const result = resolveRange(input, pageCount);
    if ('range' in result && isOutsideRange(result)) setPageIndex(result.range.pageFrom - 1);
  }

  async function applyWatermark() {
    // The field's own message may be scrolled out of view.
    if (textError) return showToast(describeTextError(textError), 'error');
    if ('problem' in rangeResult) {
      return showToast(describeRangeProblem(rangeResult.problem, pageCount), 'error');
    }
    Keyboard.dismiss();
    const watermark = { text, opacity, rotationDeg, ...rangeResult.range };
    const savedDocument = await editor.save('Adding the watermark', {
      apply: (pdf, task) => addWatermark(pdf, watermark, shaper, task),
    });
    if (!savedDocument) return;
    guard.allowLeave();
    showToast('Watermark added');
    editor.showInViewer(savedDocument);
  }

  return (
    <Screen
      layout="scroll"
      header={
        <ScreenHeader
          title="Watermark"
          subtitle={document?.name}
          action={{ label: 'Apply', onPress: applyWatermark, disabled: !renderedDocument }}
        />
      }
    >
      {renderedDocument ? (
        <>
          <PagePreview
            renderedDocument={renderedDocument}
            pageIndex={pageIndex}
            isInRange={!isOutsideRange(rangeResult)}
            onPageChange={setPageIndex}
            renderOverlay={(pageSize) =>
              shapedWatermark && (
                <WatermarkOverlay
                  shapedWatermark={shapedWatermark}
                  opacity={opacity}
                  rotationDeg={rotationDeg}
                  pageSize={pageSize}
                />
              )
            }
          />
          <Card isPadded style={styles.controls}>
            <TextField
              label="Text"
              value={text}
              maxLength={MAX_TEXT_LENGTH}
              returnKeyType="done"
              selectTextOnFocus
              error={textError ? describeTextError(textError) : undefined}
              onChangeText={(value) => changeStyle('text', value)}
            />
            <Slider
              label="Opacity"
              value={opacityPercent}
              valueText={`${opacityPercent}%`}
              minimum={10}
              maximum={100}
              step={5}
              onChange={(value) => changeStyle('opacityPercent', value)}
            />
            <Slider
              label="Rotation"
              value={rotationDeg}
              valueText={`${rotationDeg}°`}
              minimum={0}
              maximum={360}
              step={5}
              onChange={(value) => changeStyle('rotationDeg', value)}
            />
            {pageCount > 1 && (
              <PageRangeFields
                input={rangeInput}
                result={rangeResult}
                pageCount={pageCount}
                onChange={changeRange}
              />
            )}
          </Card>
        </>
      ) : (
        <ToolStatus error={error} onRetry={retry} />
      )}
      {editor.sheets}
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.md } });
