// File systems allow 255 bytes, which holds a title, a label and an extension.
const MAX_PART_BYTES = 110;

// Besides what Windows and Android forbid: what breaks a file address, and what reorders text.
const UNSAFE =
  /[\s\u0000-\u001f\u007f-\u009f<>:"|?*%#^`[\]{}\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?= *\.|$)/i;

function safePart(text: string): string {
  let part = '';
  for (const character of text.normalize('NFC').replace(/[/\\]/g, '-').replace(UNSAFE, ' ')) {
    if (LONE_SURROGATE.test(character)) continue;
    if (new TextEncoder().encode(part + character).length > MAX_PART_BYTES) break;
    part += character;
  }
  return part.replace(/^[ .-]+|[ .]+$/g, '');
}

/**
 * A name that every system accepts: `fileName('Törn 5/2027', 'pdf', 'statement')` is
 * `Törn 5-2027 statement.pdf`. A long title is cut short without losing the label.
 */
export function fileName(title: string, extension: string, label = ''): string {
  const stem = `${safePart(title) || 'Kittiwake'} ${safePart(label)}`.trim();
  return `${stem.replace(WINDOWS_DEVICE, '$1_')}.${extension}`;
}
