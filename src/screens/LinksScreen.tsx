export const LinksScreen = () => null;
