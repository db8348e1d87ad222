import { featureContext } from "../../shared/featureContext";

export type CompanionServices = object;
export const companionServices = (): CompanionServices => ({});
export const createCompanion = (_needs: object) => Promise.resolve({});
export const [CompanionContext] = featureContext<object>("companion");
export const MusicCard = () => null;
export const LinksCard = () => null;
export const CompanionGroup = () => null;
