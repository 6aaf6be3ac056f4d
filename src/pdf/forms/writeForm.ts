import type { PDFDict } from '@cantoo/pdf-lib';

import { AppError, hasErrorCode } from '../../core/errors';
import type { Task } from '../../core/task';
import type { AssetLoader } from '../../services/assetLoader';
import { getBoolean, getDict, setEntries } from '../objects';
import type { PdfFile } from '../pdfFile';
import { TextShaper } from '../text/shaper';
import { TextPainter } from '../text/textPainter';
import { addButtonAppearances, setValueAppearance } from './appearances';
import { getShownTexts, type TextTools } from './drawValue';
import type { FormField, FormValues } from './model';
import { readField } from './readForm';
import { assignValue, storeValue } from './setValue';
import { collectFields, type FieldWidgets } from './widgets';

async function drawField(
  widgets: FieldWidgets,
  field: FormField,
  acroForm: PDFDict,
  tools: TextTools,
): Promise<void> {
  if (field.type === 'checkbox' || (field.type === 'choice' && field.control === 'radio')) {
    widgets.forEach((widget, index) => addButtonAppearances(widget, index, acroForm));
    return;
  }
  await tools.shaper.loadFonts(getShownTexts(field).map((text) => ({ text })));
  for (const widget of widgets) setValueAppearance(widget, field, acroForm, tools);
}

/** Removes what would make a reader show something other than the saved appearances. */
function removeOverrides(pdf: PdfFile, acroForm: PDFDict): void {
  // Acrobat prefers the values in XFA data. NeedAppearances makes readers redraw every value in
  // the form's own font, which lacks most scripts.
  setEntries(acroForm, { XFA: undefined, NeedAppearances: undefined });
  setEntries(pdf.catalog, { NeedsRendering: undefined });
}

/**
 * Writes `values` and their appearances, and leaves the form fillable.
 * Fails with `unsupportedCharacters` if no font can draw one of the values.
 */
export async function writeForm(
  pdf: PdfFile,
  values: FormValues,
  assetLoader: AssetLoader,
  task: Task,
): Promise<void> {
  const fields = await collectFields(pdf, task);
  const missingName = [...values.keys()].find((fieldName) => !fields.has(fieldName));
  if (missingName !== undefined) {
    throw new AppError('fileChanged', `field "${missingName}" is not in the form`);
  }
  const acroForm = getDict(pdf.catalog, 'AcroForm') ?? pdf.context.obj({});
  const needsAllAppearances = getBoolean(acroForm, 'NeedAppearances') === true;
  const tools = { shaper: new TextShaper(assetLoader), painter: new TextPainter(pdf.context) };

  for (const [fieldName, widgets] of fields) {
    const value = values.get(fieldName);
    const field = (value !== undefined || needsAllAppearances) && readField(fieldName, widgets);
    if (!field) continue;
    await task.checkpoint();
    if (value !== undefined) {
      const filledField = assignValue(field, value);
      await drawField(widgets, filledField, acroForm, tools);
      storeValue(widgets, filledField);
    } else {
      // A value that the user did not enter must not prevent the save; it keeps its appearance.
      await drawField(widgets, field, acroForm, tools).catch((error: unknown) => {
        if (!hasErrorCode(error, 'unsupportedCharacters')) throw error;
      });
    }
  }
  tools.painter.embedFonts();
  removeOverrides(pdf, acroForm);
}
