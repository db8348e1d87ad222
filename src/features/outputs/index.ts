import { featureContext } from "../../shared/featureContext";

export const createOutputs = (_needs: object) => ({});
export const [OutputsContext] = featureContext<object>("outputs");
export const OutputButtons = (_props: { compact?: boolean }) => null;
export const useOnAir = () => false;
