/* Builds PDFs from text, without the app's writer. Each character of the text is one byte. */

export function formatRawStream(content: string, entries = ''): string {
  return `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** `objects[0]` is object 1 and must be the catalog. */
export function buildRawPdf(objects: string[], trailerEntries = ''): Uint8Array {
  let text = '%PDF-1.7\n';
  let xref = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    xref += `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>\n`;
  const file = `${text}${xref}${trailer}startxref\n${text.length}\n%%EOF\n`;
  return new Uint8Array(Buffer.from(file, 'latin1'));
}

/** Returns A4 pages with the given content streams, in which /F1 is Helvetica. */
export function buildContentPdf(contents: string[], pageEntries = ''): Uint8Array {
  const getPageNumber = (pageIndex: number) => 4 + pageIndex * 2;
  const kids = contents.map((_, pageIndex) => `${getPageNumber(pageIndex)} 0 R`).join(' ');
  const mediaBox = pageEntries.includes('/MediaBox') ? '' : '/MediaBox [0 0 595 842]';
  return buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids}] /Count ${contents.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...contents.flatMap((content, pageIndex) => [
      `<< /Type /Page /Parent 2 0 R ${mediaBox} /Resources << /Font << /F1 3 0 R >> >> ` +
        `/Contents ${getPageNumber(pageIndex) + 1} 0 R ${pageEntries} >>`,
      formatRawStream(content),
    ]),
  ]);
}

/** Returns one page for each text. Its lines are in 14-point Helvetica, starting at (72, 770). */
export function buildTextPdf(pageTexts: string[], pageEntries = ''): Uint8Array {
  const formatLine = (line: string) => `(${line.replace(/[\\()]/g, '\\$&')}) Tj T*`;
  const contents = pageTexts.map(
    (text) => `BT /F1 14 Tf 18 TL 72 770 Td\n${text.split('\n').map(formatLine).join('\n')}\nET`,
  );
  return buildContentPdf(contents, pageEntries);
}

/** Replaces text in a file without updating its offsets. */
export function replaceText(bytes: Uint8Array, pattern: string | RegExp, replacement: string) {
  const text = Buffer.from(bytes).toString('latin1');
  const newText = text.replace(pattern, replacement);
  if (newText === text) throw new Error(`pattern ${pattern} changed nothing`);
  return new Uint8Array(Buffer.from(newText, 'latin1'));
}
