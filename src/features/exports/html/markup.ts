const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

// Only the `html` tag can make one, so text reaches a page escaped or not at all.
class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (content === false || content == null) return '';
  if (typeof content === 'object')
    return content.reduce<string>((source, part) => source + render(part), '');
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? '');
}

/** Escapes every value but other markup. Lists are joined; false, null and undefined vanish. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(
    literals.reduce((source, literal, at) => source + render(values[at - 1]) + literal),
  );
}
