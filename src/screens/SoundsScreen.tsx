export const SoundsScreen = () => null;
