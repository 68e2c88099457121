export interface Line {
  /** Starts at 1. */
  lineNumber: number;
  /** Without surrounding white space. */
  text: string;
}

export interface ScalaLines {
  /** Every line that is not a comment, blank ones included. */
  lines: Line[];
  /** Where an error about missing content is reported. At least 1. */
  lastLineNumber: number;
}

/** A larger file is refused before it is read. */
export const MAX_FILE_BYTE_COUNT = 1024 * 1024;

const END_OF_FILE = '\x1a';
/** CR CR LF is a CRLF that a text-mode transfer converted a second time. */
const LINE_END = /\r{0,2}\n|\r/;

/** What follows a complete number if the value runs on, as in `3//2`, `701,955`, `7\12` or `1e3`. */
export const NUMBER_CONTINUATION = /^(?:[.,:;'*^+_-]+[\d(]|e[+-]?\d|\s*[/\\][/\\\s]*(?:[\d.+-]|$))/i;

export function splitScalaLines(fileText: string): ScalaLines {
  const [content = ''] = fileText.split(END_OF_FILE, 1);
  const texts = content.split(LINE_END);
  if (texts.at(-1) === '') texts.pop();
  return {
    lines: texts
      .map((text, index) => ({ lineNumber: index + 1, text: text.trim() }))
      .filter(({ text }) => !text.startsWith('!')),
    lastLineNumber: Math.max(1, texts.length),
  };
}

export function replaceControlCharacters(text: string): string {
  return text.replace(/[\x00-\x1f\x7f-\x9f]/g, ' ');
}

function parseLeadingNumber(text: string, pattern: RegExp): number | null {
  const [digits] = pattern.exec(text) ?? [];
  if (digits === undefined || NUMBER_CONTINUATION.test(text.slice(digits.length))) return null;
  // Adding 0 turns -0 into 0, which survives JSON.
  return Number(digits) + 0;
}

/** The integer that `text` starts with, or null if there is none or it runs on. */
export function parseLeadingInteger(text: string): number | null {
  return parseLeadingNumber(text, /^[+-]?\d+/);
}

/** The decimal number that `text` starts with, or null if there is none or it runs on. */
export function parseLeadingDecimal(text: string): number | null {
  return parseLeadingNumber(text, /^[+-]?(?:\d+\.?\d*|\.\d+)/);
}
