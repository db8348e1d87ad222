import type { ComponentType } from "react";
import type { LanServices } from "../../shared/lan/services";
import type { ObsSearch } from "./obsSearch";

export interface QrScannerProps {
  /** Called for as long as a code is in view. */
  onCode: (code: string) => void;
}

export interface ConnectionServices extends LanServices {
  obsSearch: ObsSearch;
  /** A viewfinder that fills its room, or null where there is no camera. */
  QrScanner: ComponentType<QrScannerProps> | null;
}
