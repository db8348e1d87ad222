import { useMemo, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { LayersProvider } from "../../components/layers";
import { ToastHost } from "../../components/ToastHost";
import { DemoSwitchContext } from "../../features/demo";
import { StartFailedScreen } from "../../screens/StartFailedScreen";
import type { Features } from "../features";
import type { Services } from "../services";
import { FeatureProviders } from "./FeatureProviders";
import { LookAndLanguage } from "./LookAndLanguage";
import { useFeatureSet, type Mode } from "./useFeatureSet";

interface RunningProps {
  features: Features;
  isDemo: boolean;
  setMode: (mode: Mode) => void;
  children: ReactNode;
}

function Running({ features, isDemo, setMode, children }: RunningProps) {
  const preferences = useStore(features.preferences);
  const demoSwitch = useMemo(
    () => ({
      isDemo,
      enter: () => setMode({ kind: "demo", preferences }),
      leave: () => setMode({ kind: "real" }),
    }),
    [isDemo, preferences, setMode],
  );
  return (
    <FeatureProviders features={features}>
      <LookAndLanguage {...preferences}>
        <LayersProvider>
          <DemoSwitchContext value={demoSwitch}>{children}</DemoSwitchContext>
          <ToastHost />
        </LayersProvider>
      </LookAndLanguage>
    </FeatureProviders>
  );
}

export function Providers({ services, children }: { services: Services; children: ReactNode }) {
  const [mode, setMode] = useState<Mode>({ kind: "real" });
  const started = useFeatureSet(services, mode);
  // Drawing nothing keeps the splash screen up.
  if (!started) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {started.features ? (
          <Running
            key={started.kind}
            features={started.features}
            isDemo={started.kind === "demo"}
            setMode={setMode}
          >
            {children}
          </Running>
        ) : (
          <LookAndLanguage appearance="system" language="system">
            <StartFailedScreen onRetry={() => setMode({ kind: "real" })} />
          </LookAndLanguage>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
