export * from "./code";
export { de as sharedGerman } from "./de";
export { en as sharedEnglish } from "./en";
export * from "./failures";
export * from "./names";
export * from "./trial";
