export const QuickMessagesScreen = () => null;
