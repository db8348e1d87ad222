import { featureContext } from "../../shared/featureContext";

export const createSettings = (_needs: object) => Promise.resolve({});
export const [SettingsContext] = featureContext<object>("settings");
export const ListsGroup = () => null;
