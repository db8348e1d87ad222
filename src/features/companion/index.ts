export { companionServices, type CompanionClient, type CompanionServices } from "./client";
export { createCompanion, type Companion } from "./companion";
export { CompanionFailure } from "./failure";
export { CompanionContext, useCompanion, useCompanionHint } from "./hooks";
export { keepPairing } from "./pairedPc";
export { SoundBrowserButton } from "./SoundBrowserButton";
export const MusicCard = () => null;
export const LinksCard = () => null;
export const CompanionGroup = () => null;
