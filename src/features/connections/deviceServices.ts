import { lazy } from "react";
import { deviceLan } from "../../shared/lan/deviceLan";
import { obsSearch } from "./obsSearch";
import type { ConnectionServices } from "./services";

export const connectionServices = (): ConnectionServices => ({
  ...deviceLan,
  obsSearch,
  // Most launches never need the camera.
  QrScanner: lazy(() => import("./CameraScanner")),
});
