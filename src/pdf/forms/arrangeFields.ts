import {
  convertRectToQuad,
  getBoundingRect,
  normalizeRotation,
  type Point,
  type Rect,
  type Rotation,
} from '../../core/geometry';
import type { PageWord } from '../../services/renderer';
import { hasWord, isDescriptive, isIdentifier, tidyFieldName, tidyLabel } from './labelText';
import type { ChoiceField, FormField } from './model';
import { findBoxLabel, findButtonLabel, findGroupLabel, type PageLayout } from './nearbyText';
import { groupPhrases, type Phrase } from './phrases';
import { sortVisually } from './visualOrder';

export type LabeledField<Field = FormField> = Field & { label: string };

/** Nearby text this short, such as "to" or "de", says less than a descriptive name. */
const MAX_CONNECTIVE_LENGTH = 3;

const UNDO_ROTATION: Record<Rotation, (point: Point) => Point> = {
  0: (point) => point,
  90: ({ x, y }) => ({ x: y, y: -x }),
  180: ({ x, y }) => ({ x: -x, y: -y }),
  270: ({ x, y }) => ({ x: -y, y: x }),
};

/** Returns the direction in which the page's text runs as displayed. */
function getTextRotation(words: readonly PageWord[]): Rotation {
  const direction = words.reduce(
    (sum, { quad: [start, end] }) => ({ x: sum.x + end.x - start.x, y: sum.y + end.y - start.y }),
    { x: 0, y: 0 },
  );
  return normalizeRotation((Math.atan2(direction.y, direction.x) * 180) / Math.PI);
}

function isRadioGroup(field: FormField): field is ChoiceField {
  return field.type === 'choice' && field.control === 'radio';
}

function chooseLabel(field: FormField, findPhrase: () => Phrase | undefined): string {
  const tooltip = tidyLabel(field.tooltip);
  if (isDescriptive(tooltip) && !isIdentifier(tooltip)) return tooltip;
  const nearbyText = tidyLabel(findPhrase()?.text ?? '');
  const name = tidyFieldName(isDescriptive(tooltip) ? tooltip : field.fieldName);
  const isNameBetter = nearbyText.length <= MAX_CONNECTIVE_LENGTH && isDescriptive(name);
  return (isNameBetter ? name : nearbyText) || name || 'Field';
}

/** Tells equal labels apart, as in "Address" and "Address (2)". */
function numberRepeatedLabels(fields: LabeledField[]): LabeledField[] {
  const counts = new Map<string, number>();
  return fields.map((field) => {
    const count = (counts.get(field.label) ?? 0) + 1;
    counts.set(field.label, count);
    return count === 1 ? field : { ...field, label: `${field.label} (${count})` };
  });
}

/**
 * Puts the `fields` of one page in visual order and labels each with its tooltip, else with the
 * nearest of the page's `words`, else with its tidied name.
 */
export function arrangeFields(
  fields: readonly FormField[],
  words: readonly PageWord[],
): LabeledField[] {
  const undoRotation = UNDO_ROTATION[getTextRotation(words)];
  const getUprightRect = (...rects: Rect[]) =>
    getBoundingRect(rects.flatMap(convertRectToQuad).map(undoRotation));
  const getWidgetRects = (field: FormField) =>
    (isRadioGroup(field) ? field.options : [field]).flatMap(({ location }) =>
      location?.pageIndex === field.location.pageIndex ? [location.rect] : [],
    );
  const layout: PageLayout = {
    phrases: groupPhrases(
      words.map((word) => ({ ...word, rect: getBoundingRect(word.quad.map(undoRotation)) })),
    ).filter(({ text }) => hasWord(text)),
    fieldRects: fields.flatMap(getWidgetRects).map((rect) => getUprightRect(rect)),
  };

  function labelRadioGroup(field: ChoiceField, rect: Rect): LabeledField {
    const optionTexts = new Set<string | undefined>();
    const options = field.options.map((option) => {
      if (option.location?.pageIndex !== field.location.pageIndex) return option;
      const text = findButtonLabel(layout, getUprightRect(option.location.rect))?.text;
      if (!text || optionTexts.has(text)) return option;
      optionTexts.add(text);
      return { ...option, label: tidyLabel(text) };
    });
    const phrases = layout.phrases.filter(({ text }) => !optionTexts.has(text));
    const label = chooseLabel(field, () => findGroupLabel({ ...layout, phrases }, rect));
    return { ...field, options, label };
  }

  const entries = fields.map((field) => ({
    field,
    rect: getUprightRect(...getWidgetRects(field)),
  }));
  return numberRepeatedLabels(
    sortVisually(entries, ({ rect }) => rect).map(({ field, rect }) => {
      if (isRadioGroup(field)) return labelRadioGroup(field, rect);
      const findLabel = field.type === 'checkbox' ? findButtonLabel : findBoxLabel;
      return { ...field, label: chooseLabel(field, () => findLabel(layout, rect)) };
    }),
  );
}
