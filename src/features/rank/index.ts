export { RankContext } from "./hooks";
export { createRank } from "./rank";
export { RankCard } from "./RankCard";
export { RankGroup } from "./RankGroup";
export { rankServices, type RankServices } from "./services";
