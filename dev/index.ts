import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";
import { createElement, lazy, Suspense } from "react";

// In a browser, Skia must be loaded before any module that draws with it.
const BrowserApp = lazy(async () => {
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return import("./app/BrowserApp");
});

registerRootComponent(() => createElement(Suspense, null, createElement(BrowserApp)));
