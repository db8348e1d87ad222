import { useTranslation } from "react-i18next";
import { Button, View } from "react-native";
import { space, themedStyles, useColors } from "../app/theme";
import { Label } from "../components/Label";
import { Mark } from "../components/Mark";

/** Shown when the features could not start, so it uses none of them. */
export function StartFailedScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().page}>
      <Mark width={96} />
      <Label role="alert" size="row" centered>
        {t("common.startFailed")}
      </Label>
      <Button title={t("common.retry")} color={useColors().accent} onPress={onRetry} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    padding: space.xl,
    backgroundColor: colors.page,
  },
}));
