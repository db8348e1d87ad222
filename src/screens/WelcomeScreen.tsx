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

const PROMISES = [
  { topic: "scenes", icon: "images" },
  { topic: "sources", icon: "star" },
  { topic: "local", icon: "wifi" },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const demo = useDemoSwitch();
  const isSignedIn = useSignedIn();
  return (
    <Page edges={["top", "left", "right", "bottom"]}>
      <View style={styles.column}>
        <View style={styles.brand}>
          <Mark width={112} />
          <Label role="heading" size="display" style={styles.name}>
            {t("welcome.name")}
          </Label>
          <Label size="row" color="quiet" centered>
            {t("welcome.headline")}
          </Label>
        </View>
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
        <View style={styles.ways}>
          <Button
            label={t(isSignedIn ? "connections.title" : "welcome.connectWithoutAccount")}
            onPress={() => routes.navigate("Connect")}
          />
          {!isSignedIn && (
            <Button kind="secondary" label={t("welcome.signIn")} onPress={() => routes.navigate("SignIn")} />
          )}
          <Button kind="plain" icon="play-circle-outline" label={t("welcome.tryDemo")} onPress={demo.enter} />
        </View>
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
  column: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 440,
    gap: space.xl,
  },
  brand: { alignItems: "center", gap: space.xs },
  name: { marginTop: space.md, fontSize: 34, lineHeight: 42 },
  ways: { gap: space.sm },
  settings: { position: "absolute", top: space.sm, right: space.sm },
});
