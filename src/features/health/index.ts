import { featureContext } from "../../shared/featureContext";

export const createHealth = (_needs: object) => ({});
export const [HealthContext] = featureContext<object>("health");
export const HealthStrip = () => null;
export const HealthLine = () => null;
