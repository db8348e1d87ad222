import AxeBuilder from "@axe-core/playwright";

export const WCAG_AA = ["wcag2a", "wcag2aa"];

/** What axe finds, one line for each element, on the whole page or `within` a selector. */
export async function violationsOn(page, { within = undefined, tags = undefined } = {}) {
  // No page has frames, which is all that the slower default mode is for.
  const audit = new AxeBuilder({ page }).setLegacyMode();
  if (within) audit.include(within);
  if (tags) audit.withTags(tags);
  const { violations } = await audit.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
