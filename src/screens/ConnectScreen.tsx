export const ConnectScreen = () => null;
