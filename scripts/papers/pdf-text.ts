import type { PDFPageProxy } from 'pdfjs-dist';

import { FileFault } from '../read-text';
import { pageLines, withoutStamps, type TextRun } from './page-lines';

const MAX_PAGES = 60;
const MIN_WORDS_PER_PAGE = 15;

async function readRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item)) return [];
    const [across, up, , , left, baseline] = item.transform;
    const [x, y] = viewport.convertToViewportPoint(left, baseline);
    const [, aheadY] = viewport.convertToViewportPoint(left + across, baseline + up);
    const isLevel = Math.abs(aheadY - y) < item.height / 10;
    // Text that runs up the margin or across the page is a stamp.
    return isLevel ? [{ text: item.str, x, y, width: item.width, fontSize: item.height }] : [];
  });
}

async function readPages(path: string, bytes: Uint8Array): Promise<string[][]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loading = getDocument({ data: bytes, verbosity: 0, stopAtErrors: true });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages > MAX_PAGES) {
      throw new FileFault(`${path}: ${pdf.numPages} pages, too many for one booklet.`);
    }
    const pages: string[][] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      pages.push(pageLines(await readRuns(await pdf.getPage(number))));
    }
    return pages;
  } catch (error) {
    if (error instanceof FileFault) throw error;
    const isLocked = error instanceof Error && error.name === 'PasswordException';
    const cause = isLocked ? 'the PDF is locked with a password' : 'the PDF is damaged';
    throw new FileFault(`${path}: ${cause}. Download it again from the board's page.`);
  } finally {
    await loading.destroy();
  }
}

/** A PDF's lines in page order, with a blank line between pages. */
export async function pdfText(path: string, bytes: Uint8Array): Promise<string> {
  // pdfjs takes over the buffer that it is given, and refuses a Node Buffer.
  const pages = withoutStamps(await readPages(path, new Uint8Array(bytes)));
  const text = pages.map((lines) => lines.join('\n')).join('\n\n');
  if (text.split(/\s+/).length <= MIN_WORDS_PER_PAGE * pages.length) {
    throw new FileFault(`${path}: a scan with no text. Download the board's own PDF.`);
  }
  return text;
}
