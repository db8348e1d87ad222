export * from "./problems";
export { codePoints } from "./rule";
export * from "./rules";
