// File systems allow 255 bytes, and a character takes up to four.
const MAX_CHARACTERS = 50;

// Besides what Windows and Android forbid: what breaks a file address, and what reorders text.
const UNSAFE =
  /[\s\u0000-\u001f\u007f-\u009f<>:"/\\|?*%#^`[\]{}\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?= *\.|$)/i;

function safePart(text: string): string {
  return [...text.normalize('NFC').replace(/[/\\]/g, '-').replace(UNSAFE, ' ')]
    .filter((character) => !LONE_SURROGATE.test(character))
    .slice(0, MAX_CHARACTERS)
    .join('')
    .replace(/^[ .-]+|[ .]+$/g, '');
}

/**
 * A name that every system accepts: `fileName('Törn 5/2027', 'pdf', 'statement')` is
 * `Törn 5-2027 statement.pdf`. A long title is cut short, and a short `label` is kept whole.
 */
export function fileName(title: string, extension: string, label = ''): string {
  const stem = `${safePart(title) || 'Kittiwake'} ${safePart(label)}`.trim();
  return `${stem.replace(WINDOWS_DEVICE, '$1_')}.${extension}`;
}
