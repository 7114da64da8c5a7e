const LINES_PER_PAGE = 50;

function hex(code: number, digits: number): string {
  return code.toString(16).padStart(digits, '0');
}

function stream(content: string): string {
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** A small PDF of the text, drawn from the bottom line up. A tab starts a second column. */
export function makePdf(text: string): Uint8Array {
  const rare = [...new Set(text.match(/[^\0-\x7f]/g))];
  const codeOf = (char: string): string =>
    hex(rare.includes(char) ? 128 + rare.indexOf(char) : char.charCodeAt(0), 2);
  const glyphs = rare.map((char) => `/uni${hex(char.charCodeAt(0), 4).toUpperCase()}`).join(' ');

  const lines = text.split('\n');
  const pages = Array.from({ length: Math.ceil(lines.length / LINES_PER_PAGE) }, (_, page) =>
    lines
      .slice(page * LINES_PER_PAGE, (page + 1) * LINES_PER_PAGE)
      .flatMap((line, row) =>
        line.split('\t').map((cell, column) => {
          const place = `${40 + 400 * column} ${800 - 15 * row}`;
          return `BT /F 8 Tf ${place} Td <${[...cell].map(codeOf).join('')}> Tj ET`;
        }),
      )
      .reverse()
      .join('\n'),
  );

  const kids = pages.map((_, page) => `${4 + 2 * page} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids}] /Count ${pages.length} /MediaBox [0 0 595 842] >>`,
    `<< /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding << /BaseEncoding /WinAnsiEncoding /Differences [128 ${glyphs}] >> >>`,
    ...pages.flatMap((content, page) => [
      `<< /Type /Page /Parent 2 0 R /Resources << /Font << /F 3 0 R >> >> /Contents ${5 + 2 * page} 0 R >>`,
      stream(content),
    ]),
  ];

  let pdf = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
  return Buffer.from(`${pdf}${table}${trailer}\nstartxref\n${pdf.length}\n%%EOF\n`);
}
