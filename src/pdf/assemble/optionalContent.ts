import { PDFArray, type PDFContext, PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { appendToGroup } from '../groups';
import { getArray, getDict, getName, getValue, isString } from '../objects';
import { listDicts } from './keyedTrees';
import { assertNestingDepth } from './pageLinkedTree';
import type { Part } from './sourceIndex';

interface LayerPosition {
  layer: PDFDict;
  order: number;
  /** The nested arrays that contain the layer, outermost first. */
  groups: PDFArray[];
}

/** The layers of one part that are copied, with the configuration to take their state from. */
interface LayerSelection {
  part: Part;
  layers: PDFDict[];
  config: PDFDict | undefined;
}

/** Each list is indexed once, since a file can have a layer for every page that is split off. */
const positionsByList = new WeakMap<PDFArray, Map<PDFDict, LayerPosition[]>>();

function indexList(list: PDFArray): Map<PDFDict, LayerPosition[]> {
  const positions = new Map<PDFDict, LayerPosition[]>();
  const visitedGroups = new Set([list]);
  let order = 0;
  const visitGroup = (group: PDFArray, groups: PDFArray[]) => {
    for (let index = 0; index < group.size(); index += 1) {
      const item = group.lookup(index);
      order += 1;
      if (item instanceof PDFDict) appendToGroup(positions, item, { layer: item, order, groups });
      if (!(item instanceof PDFArray) || visitedGroups.has(item)) continue;
      assertNestingDepth(groups.length);
      visitedGroups.add(item);
      visitGroup(item, [...groups, item]);
    }
  };
  visitGroup(list, []);
  positionsByList.set(list, positions);
  return positions;
}

function findPositions(list: PDFArray | undefined, layers: readonly PDFDict[]): LayerPosition[] {
  if (!list) return [];
  const positions = positionsByList.get(list) ?? indexList(list);
  return layers
    .flatMap((layer) => positions.get(layer) ?? [])
    .sort((first, second) => first.order - second.order);
}

/** Copies the selected layers of `list`, with the groups and group labels around them. */
function copyList(context: PDFContext, { part, layers }: LayerSelection, list?: PDFArray) {
  const root = context.obj([]);
  const copies = new Map<PDFArray, PDFArray>();
  const getGroupCopy = (parent: PDFArray, group: PDFArray) => {
    let copy = copies.get(group);
    if (!copy) {
      copy = context.obj([group.lookup(0)].filter(isString));
      copies.set(group, copy);
      parent.push(copy);
    }
    return copy;
  };
  for (const { layer, groups } of findPositions(list, layers)) {
    groups.reduce(getGroupCopy, root).push(part.copier.include(layer));
  }
  return root.asArray();
}

/** Lists the hidden layers explicitly, since the joined configuration has one base state. */
function copyHiddenLayers(context: PDFContext, selection: LayerSelection): PDFObject[] {
  const { part, layers, config } = selection;
  if (getName(config, 'BaseState') !== 'OFF') {
    return copyList(context, selection, getArray(config, 'OFF'));
  }
  const isHidden = (layer: PDFDict) => findPositions(getArray(config, 'ON'), [layer]).length === 0;
  return layers.filter(isHidden).map((layer) => part.copier.include(layer));
}

function joinConfigs(context: PDFContext, selections: LayerSelection[]): PDFDict {
  const joinLists = (key: string) =>
    selections.flatMap((selection) =>
      copyList(context, selection, getArray(selection.config, key)),
    );
  return context.obj({
    Name: selections.map(({ config }) => getValue(config, 'Name')).find(isString),
    Order: joinLists('Order'),
    RBGroups: joinLists('RBGroups'),
    Locked: joinLists('Locked'),
    OFF: selections.flatMap((selection) => copyHiddenLayers(context, selection)),
    // Rules that switch layers for viewing, printing and export.
    AS: selections.flatMap((selection) =>
      listDicts(selection.config, 'AS').map((rule) =>
        context.obj({
          Event: getName(rule, 'Event'),
          Category: selection.part.copier.copy(getValue(rule, 'Category')),
          OCGs: copyList(context, selection, getArray(rule, 'OCGs')),
        }),
      ),
    ),
  });
}

function getProperties({ source }: Part): PDFDict | undefined {
  return getDict(source.pdf.catalog, 'OCProperties');
}

function selectLayers(part: Part): LayerSelection {
  const properties = getProperties(part);
  const layers = part.omitsPages
    ? findPositions(getArray(properties, 'OCGs'), part.copier.listDicts()).map(({ layer }) => layer)
    : listDicts(properties, 'OCGs');
  return { part, layers: [...new Set(layers)], config: getDict(properties, 'D') };
}

/** Joins the layers that the copied pages use, so call it after they are flushed. */
export function copyOptionalContent(
  context: PDFContext,
  parts: readonly Part[],
): PDFDict | undefined {
  const selections = parts.filter(getProperties).map(selectLayers);
  const layerRefs = selections.flatMap(({ part, layers }) =>
    layers.map((layer) => part.copier.include(layer)),
  );
  if (layerRefs.length === 0) return undefined;

  const alternateConfigs = selections.flatMap((owner) =>
    listDicts(getProperties(owner.part), 'Configs').map((config) =>
      joinConfigs(context, [
        { ...owner, config },
        ...selections.filter((other) => other !== owner),
      ]),
    ),
  );
  return context.obj({
    OCGs: layerRefs,
    D: joinConfigs(context, selections),
    Configs: alternateConfigs.length > 0 ? alternateConfigs : undefined,
  });
}
