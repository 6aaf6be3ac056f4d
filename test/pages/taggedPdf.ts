import { buildRawPdf, formatRawStream } from '../pdf/fixtures';

const COLUMN_COUNT = 5;

/** Returns pages that each hold a table with a structure element for every row and cell. */
export function buildTaggedPdf(pageCount: number, rowCount: number): Uint8Array {
  const objects: string[] = [];
  const reserveRef = () => `${objects.push('null')} 0 R`;
  const assignObject = (ref: string, text: string) => {
    objects[parseInt(ref, 10) - 1] = text;
    return ref;
  };
  const addObject = (text: string) => assignObject(reserveRef(), text);
  const [catalog, pageTree, root] = [reserveRef(), reserveRef(), reserveRef()];
  const font = addObject('<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>');

  function addPage(pageIndex: number) {
    const [page, table] = [reserveRef(), reserveRef()];
    const cells: string[] = [];
    let content = '';
    const addCell = (row: string, rowIndex: number, columnIndex: number) => {
      const [x, y] = [50 + columnIndex * 100, 800 - rowIndex * 15];
      const text = `BT /F1 9 Tf ${x} ${y} Td (${pageIndex}.${cells.length}) Tj ET`;
      content += `/TD << /MCID ${cells.length} >> BDC ${text} EMC\n`;
      const cell = addObject(
        `<< /Type /StructElem /S /TD /P ${row} /Pg ${page} /K [${cells.length}] ` +
          '/A << /O /Layout /Placement /Inline /Width 100 /Height 15 >> >>',
      );
      cells.push(cell);
      return cell;
    };
    const rows = Array.from({ length: rowCount }, (_row, rowIndex) => {
      const row = reserveRef();
      const kids = Array.from({ length: COLUMN_COUNT }, (_cell, columnIndex) =>
        addCell(row, rowIndex, columnIndex),
      );
      return assignObject(row, `<< /Type /StructElem /S /TR /P ${table} /K [${kids.join(' ')}] >>`);
    });
    assignObject(table, `<< /Type /StructElem /S /Table /P ${root} /K [${rows.join(' ')}] >>`);
    assignObject(
      page,
      `<< /Type /Page /Parent ${pageTree} /MediaBox [0 0 595 842] /StructParents ${pageIndex} ` +
        `/Resources << /Font << /F1 ${font} >> >> /Contents ${addObject(formatRawStream(content))} >>`,
    );
    return { page, table, parentTreeEntry: `${pageIndex} ${addObject(`[${cells.join(' ')}]`)}` };
  }

  const pages = Array.from({ length: pageCount }, (_, pageIndex) => addPage(pageIndex));
  const joinValues = (key: keyof (typeof pages)[number]) =>
    pages.map((page) => page[key]).join(' ');
  assignObject(
    catalog,
    `<< /Type /Catalog /Pages ${pageTree} /StructTreeRoot ${root} /MarkInfo << /Marked true >> >>`,
  );
  assignObject(pageTree, `<< /Type /Pages /Kids [${joinValues('page')}] /Count ${pageCount} >>`);
  assignObject(
    root,
    `<< /Type /StructTreeRoot /K [${joinValues('table')}] ` +
      `/ParentTree << /Nums [${joinValues('parentTreeEntry')}] >> >>`,
  );
  return buildRawPdf(objects);
}
