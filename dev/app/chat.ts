import type { ChatServices } from "../../src/features/chat";

export const chatStandIns = (): ChatServices => ({});
