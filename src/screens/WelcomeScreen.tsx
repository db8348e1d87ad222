import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRoutes } from "../app/navigation/routes";
import { space } from "../app/theme";
import { Button, IconButton } from "../components/Button";
import { Group } from "../components/Group";
import { Label } from "../components/Label";
import { Mark } from "../components/Mark";
import { Page } from "../components/Page";
import { Row } from "../components/Row";
import { useSignedIn } from "../features/account";
import { useDemoSwitch } from "../features/demo";
import { useFormFactor } from "../shared/formFactor";

const PROMISES = [
  { topic: "scenes", icon: "images" },
  { topic: "sources", icon: "star" },
  { topic: "local", icon: "wifi" },
] as const;

function Promises() {
  const { t } = useTranslation();
  return (
    <Group>
      {PROMISES.map(({ topic, icon }) => (
        <Row
          key={topic}
          icon={icon}
          title={t(`welcome.${topic}.title`)}
          detail={t(`welcome.${topic}.detail`)}
        />
      ))}
    </Group>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const demo = useDemoSwitch();
  const isSignedIn = useSignedIn();
  const { isTablet, isLandscape } = useFormFactor();
  // In one column, a phone on its side would show none of the buttons.
  const isLow = isLandscape && !isTablet;
  return (
    <Page edges={["top", "left", "right", "bottom"]}>
      <View style={styles.columns}>
        <View style={[styles.column, isLow && styles.lowColumn]}>
          <View style={styles.brand}>
            <View style={[styles.logo, isLow && styles.lowLogo]}>
              <Mark width={isLow ? 64 : 112} />
              <Label role="heading" size="display" dense style={styles.name}>
                {t("welcome.name")}
              </Label>
            </View>
            <Label size="row" color="quiet" centered>
              {t("welcome.headline")}
            </Label>
          </View>
          {!isLow && <Promises />}
          <View style={styles.ways}>
            <Button
              label={t(isSignedIn ? "connections.title" : "welcome.connectWithoutAccount")}
              onPress={() => routes.navigate("Connect")}
            />
            {!isSignedIn && (
              <Button
                kind="secondary"
                label={t("welcome.signIn")}
                onPress={() => routes.navigate("SignIn")}
              />
            )}
            <Button
              kind="plain"
              icon="play-circle-outline"
              label={t("welcome.tryDemo")}
              onPress={demo.enter}
            />
          </View>
        </View>
        {isLow && (
          <View style={styles.column}>
            <Promises />
          </View>
        )}
      </View>
      <Label size="caption" color="quiet" centered>
        {t("welcome.independent")}
      </Label>
      <IconButton
        icon="settings-outline"
        label={t("common.tabs.Settings")}
        onPress={() => routes.navigate("Main", { screen: "Settings" })}
        style={styles.settings}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
  },
  column: { flex: 1, maxWidth: 440, gap: space.xl },
  lowColumn: { gap: space.lg },
  logo: { alignItems: "center", gap: space.lg },
  lowLogo: { flexDirection: "row", gap: space.md },
  brand: { alignItems: "center", gap: space.xs },
  name: { fontSize: 34, lineHeight: 42 },
  ways: { gap: space.sm },
  settings: { position: "absolute", top: space.sm, right: space.sm },
});
