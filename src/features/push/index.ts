export type PushServices = object;
export const startPush = (_needs: object) => undefined;
