import Papa from 'papaparse';
import { inSlices, type Steps } from '@/core/steps';
import type { Formats } from '@/core/text/formats';

export type Cell = string | number | null | undefined;

// The library's own pattern would also turn a negative amount into text.
const FORMULA = /^(?!-\d+(?:[.,]\d+)?$)(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

// A spreadsheet set to another separator splits a text here, and would run what follows.
const FORMULA_AFTER_SEPARATOR = /([,;\t\r\n])(?="*[=+\-@])/g;

function separatorFor({ locale, decimalMark }: Formats): string {
  const swiss = /-(CH|LI)\b/.test(locale);
  return decimalMark === ',' || swiss ? ';' : ',';
}

const defused = (cell: Cell): Cell =>
  typeof cell === 'string' ? cell.replace(FORMULA_AFTER_SEPARATOR, '$1 ') : cell;

/** UTF-8 with a byte-order mark, without which Excel garbles every accent. */
export function* writeCsv(rows: readonly Cell[][], formats: Formats): Steps<Uint8Array> {
  const options = {
    delimiter: separatorFor(formats),
    escapeFormulae: FORMULA,
    // LibreOffice splits at all three unless told otherwise.
    quotes: (cell: Cell) => /[,;\t]/.test(String(cell)),
  };
  const texts = yield* inSlices(rows, (slice) =>
    Papa.unparse(
      slice.map((row) => row.map(defused)),
      options,
    ),
  );
  return new TextEncoder().encode(`${Papa.BYTE_ORDER_MARK}${texts.join('\r\n')}\r\n`);
}
