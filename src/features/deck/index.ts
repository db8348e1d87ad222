export { Deck } from "./Deck";
export { startDeckUpkeep } from "./upkeep";
