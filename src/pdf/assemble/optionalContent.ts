import { PDFArray, type PDFContext, PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { getDict, getItems, getName, getValue, isString } from '../objects';
import { listDicts } from './keyedTrees';
import type { ObjectCopier } from './objectCopier';
import { assertNestingDepth } from './pageLinkedTree';
import type { Part } from './sourceIndex';

function getProperties({ source }: Part): PDFDict | undefined {
  return getDict(source.pdf.catalog, 'OCProperties');
}

/** Copies a list of layers, labels and nested lists without the layers that no page uses. */
function copyLayerList(
  context: PDFContext,
  copier: ObjectCopier,
  items: readonly (PDFObject | undefined)[],
  depth = 0,
): PDFObject[] {
  assertNestingDepth(depth);
  return items.flatMap((item): PDFObject | PDFObject[] => {
    if (item instanceof PDFDict) return copier.findRef(item) ?? [];
    if (!(item instanceof PDFArray)) return isString(item) ? item : [];
    const nestedItems = item.asArray().map((_, index) => item.lookup(index));
    const copies = copyLayerList(context, copier, nestedItems, depth + 1);
    return copies.every(isString) ? [] : context.obj(copies);
  });
}

/** Lists the hidden layers explicitly, since the joined configuration has one base state. */
function listHiddenLayers(properties: PDFDict | undefined, config: PDFDict | undefined) {
  if (getName(config, 'BaseState') !== 'OFF') return listDicts(config, 'OFF');
  const visibleLayers = new Set(listDicts(config, 'ON'));
  return listDicts(properties, 'OCGs').filter((layer) => !visibleLayers.has(layer));
}

function joinConfigs(context: PDFContext, configs: { part: Part; config: PDFDict | undefined }[]) {
  const joinLists = (key: string) =>
    configs.flatMap(({ part, config }) =>
      copyLayerList(context, part.copier, getItems(config, key)),
    );
  return context.obj({
    Name: configs.map(({ config }) => getValue(config, 'Name')).find(isString),
    Order: joinLists('Order'),
    RBGroups: joinLists('RBGroups'),
    Locked: joinLists('Locked'),
    OFF: configs.flatMap(({ part, config }) =>
      copyLayerList(context, part.copier, listHiddenLayers(getProperties(part), config)),
    ),
    // Rules that switch layers for viewing, printing and export.
    AS: configs.flatMap(({ part: { copier }, config }) =>
      listDicts(config, 'AS').map((rule) =>
        context.obj({
          Event: getName(rule, 'Event'),
          Category: copier.copy(getValue(rule, 'Category')),
          OCGs: copyLayerList(context, copier, getItems(rule, 'OCGs')),
        }),
      ),
    ),
  });
}

/** Joins the layers that the copied pages use, so call it after they are flushed. */
export function copyOptionalContent(
  context: PDFContext,
  parts: readonly Part[],
): PDFDict | undefined {
  const layers = parts.flatMap((part) =>
    listDicts(getProperties(part), 'OCGs').flatMap((layer) =>
      part.omitsPages ? (part.copier.findRef(layer) ?? []) : part.copier.include(layer),
    ),
  );
  if (layers.length === 0) return undefined;

  const defaultConfigs = parts.map((part) => ({ part, config: getDict(getProperties(part), 'D') }));
  const alternateConfigs = parts.flatMap((owner) =>
    listDicts(getProperties(owner), 'Configs').map((config) =>
      joinConfigs(
        context,
        defaultConfigs.map((item) => (item.part === owner ? { part: owner, config } : item)),
      ),
    ),
  );
  return context.obj({
    OCGs: layers,
    D: joinConfigs(context, defaultConfigs),
    Configs: alternateConfigs.length > 0 ? alternateConfigs : undefined,
  });
}
