import { decodeText } from '@/lib/clientImport/decodeText';
import { MAX_ROW_COUNT } from '@/lib/clientImport/limits';
import { FileRefusedError } from '@/lib/clientImport/refusal';

export interface VCardProperty {
  /** Upper case, without the group: `item1.tel` is `TEL`. */
  name: string;
  /** Upper case, as written: `;TYPE=CELL;TYPE=PREF`. */
  parameters: string;
  rawValue: string;
}

const CARD_START = /^[ \t\uFEFF]*BEGIN:VCARD[ \t]*$/im;
const CONTENT_LINE = /^(?:[\w-]+\.)?([\w-]+)((?:;(?:[^:"]|"[^"]*")*)?):(.*)$/s;

export function isVCard(text: string): boolean {
  return /^\s*BEGIN:VCARD/i.test(text);
}

function isQuotedPrintable({ parameters }: VCardProperty): boolean {
  return parameters.includes('QUOTED-PRINTABLE');
}

/** Joins folded lines and, for version 2.1, quoted-printable soft line breaks. */
function parseProperties(cardText: string): VCardProperty[] {
  const properties: VCardProperty[] = [];
  for (const line of cardText.split(/\r*\n|\r/)) {
    if (/^END:VCARD/i.test(line)) break;
    const previous = properties.at(-1);
    if (previous && isQuotedPrintable(previous) && previous.rawValue.trimEnd().endsWith('=')) {
      previous.rawValue = previous.rawValue.trimEnd().slice(0, -1) + line;
    } else if (previous && /^[ \t]/.test(line)) {
      previous.rawValue += line.slice(1);
    } else {
      const [, name, parameters = '', rawValue = ''] = CONTENT_LINE.exec(line) ?? [];
      if (name === undefined) continue;
      properties.push({ name: name.toUpperCase(), parameters: parameters.toUpperCase(), rawValue });
    }
  }
  return properties;
}

export function parseCards(text: string): VCardProperty[][] {
  const cardTexts = text.split(CARD_START).slice(1);
  if (cardTexts.length > MAX_ROW_COUNT) throw new FileRefusedError('tooManyRows');
  return cardTexts.map(parseProperties);
}

export function getParameter({ parameters }: VCardProperty, name: string): string | undefined {
  return new RegExp(`;${name}="?([^;"]+)`).exec(parameters)?.[1];
}

function decodeRawValue(property: VCardProperty, fileEncoding: string): string {
  if (!isQuotedPrintable(property)) return property.rawValue;
  const encoding = getParameter(property, 'CHARSET') ?? fileEncoding;
  return property.rawValue.replace(/(?:=[\dA-F]{2})+/gi, (sequence) => {
    const hexPairs = sequence.slice(1).split('=');
    return decodeText(
      Uint8Array.from(hexPairs, (hexPair) => parseInt(hexPair, 16)),
      encoding,
    );
  });
}

function unescapeText(text: string): string {
  return text.replace(/\\([\\,;:n])/gi, (_, character: string) =>
    character.toLowerCase() === 'n' ? '\n' : character,
  );
}

export function readText(property: VCardProperty, fileEncoding: string): string {
  return unescapeText(decodeRawValue(property, fileEncoding)).trim();
}

/** The semicolon-separated components of a structured value, such as `N`. */
export function readComponents(property: VCardProperty, fileEncoding: string): string[] {
  return decodeRawValue(property, fileEncoding)
    .split(/(?<!\\);/)
    .map((component) => unescapeText(component).trim());
}
