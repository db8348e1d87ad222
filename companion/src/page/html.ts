export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | Html[] | string | false | null | undefined;

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join("");
  if (part instanceof Html) return part.markup;
  return (part || "").replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose strings stay text. */
export const html = (markup: TemplateStringsArray, ...parts: Part[]) =>
  new Html(String.raw({ raw: markup }, ...parts.map(render)));
