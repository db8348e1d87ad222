import { featureContext } from "../../shared/featureContext";

export type RankServices = object;
export const rankServices = (): RankServices => ({});
export const createRank = (_needs: object) => Promise.resolve({});
export const [RankContext] = featureContext<object>("rank");
export const RankCard = () => null;
export const RankGroup = () => null;
