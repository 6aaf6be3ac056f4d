import { convertRectToQuad, getBoundingRect, type Rect, rotatePoint } from '../../core/geometry';
import type { PageWord } from '../../core/pageWords';
import { getTextAngle } from '../../core/quads';
import { isDescriptive, isIdentifier, convertFieldNameToLabel, normalizeLabel } from './labelText';
import type { ChoiceField, FormField } from './model';
import { createLabelFinder } from './nearbyText';
import { groupPhrases, type Phrase } from './phrases';
import { sortVisually } from './visualOrder';

export type LabeledField<Field = FormField> = Field & {
  label: string;
  /** The printed text that labels the field, in displayed coordinates. */
  labelRect?: Rect;
};

const QUARTER_TURN = Math.PI / 2;
/** Text such as "to" or "de", which says too little without the field's name. */
const CONNECTIVE_PATTERN = /^\p{Lu}\p{Ll}$/u;

function rotateRect(rect: Rect, angle: number): Rect {
  return getBoundingRect(convertRectToQuad(rect).map((corner) => rotatePoint(corner, angle)));
}

/** Returns the quarter turn, in radians, at which the page's text is displayed. */
function getPageTextAngle(words: readonly PageWord[]): number {
  const angle = getTextAngle(words.map(({ quad }) => quad));
  return Math.round(angle / QUARTER_TURN) * QUARTER_TURN;
}

function isRadioGroup(field: FormField): field is ChoiceField {
  return field.type === 'choice' && field.control === 'radio';
}

function chooseLabel(field: FormField, phrase: Phrase | undefined): string {
  const tooltip = normalizeLabel(field.tooltip);
  if (isDescriptive(tooltip) && !isIdentifier(field.tooltip)) return tooltip;
  const nearbyText = normalizeLabel(phrase?.text ?? '');
  const name = convertFieldNameToLabel(isDescriptive(tooltip) ? field.tooltip : field.fieldName);
  const needsName = CONNECTIVE_PATTERN.test(nearbyText) && name.length > 2 && isDescriptive(name);
  return needsName ? `${nearbyText} (${name})` : nearbyText || name || 'Field';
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
 * nearest of the page's `words`, else with its normalized name. A radio group's `location` grows to
 * include all of its buttons.
 */
export function arrangeFields(
  fields: readonly FormField[],
  words: readonly PageWord[],
): LabeledField[] {
  const textAngle = getPageTextAngle(words);
  const getUprightRect = (rect: Rect) => rotateRect(rect, -textAngle);
  const attachLabel = (field: FormField, phrase: Phrase | undefined): LabeledField => ({
    ...field,
    label: chooseLabel(field, phrase),
    labelRect: phrase && rotateRect(phrase.rect, textAngle),
  });
  // A radio group that continues on another page is placed by its buttons on this one.
  const getPageItems = (field: FormField) =>
    (isRadioGroup(field) ? field.options : [field]).flatMap((item) =>
      item.location?.pageIndex === field.location.pageIndex
        ? { item, rect: getUprightRect(item.location.rect) }
        : [],
    );
  const entries = fields.map((field) => {
    const widgets = getPageItems(field);
    const corners = widgets.flatMap((widget) => convertRectToQuad(widget.rect));
    return { field, widgets, rect: getBoundingRect(corners) };
  });
  const { findBoxLabel, findCheckboxLabel, findButtonLabels, findGroupLabel } = createLabelFinder({
    phrases: groupPhrases(
      words.map((word) => ({ ...word, rect: getUprightRect(getBoundingRect(word.quad)) })),
    ),
    widgets: entries.flatMap(({ widgets }) => widgets),
  });

  function labelField({ field, widgets, rect }: (typeof entries)[number]): LabeledField {
    if (!isRadioGroup(field)) {
      const findLabel = field.type === 'checkbox' ? findCheckboxLabel : findBoxLabel;
      return attachLabel(field, findLabel(rect));
    }
    const phrases = findButtonLabels(widgets.map((widget) => widget.rect));
    const options = field.options.map((option) => {
      const phrase = phrases[widgets.findIndex(({ item }) => item === option)];
      return { ...option, label: normalizeLabel(phrase?.text ?? option.label) };
    });
    const location = { ...field.location, rect: rotateRect(rect, textAngle) };
    return attachLabel({ ...field, options, location }, findGroupLabel(rect, phrases));
  }

  return numberRepeatedLabels(sortVisually(entries, ({ rect }) => rect).map(labelField));
}
