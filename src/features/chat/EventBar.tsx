import type { StreamEvent } from "@scenelamp/contract/chat";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, themedStyles } from "../../app/theme";
import { Group } from "../../components/Group";
import { Icon } from "../../components/Icon";
import { Label } from "../../components/Label";
import { Row } from "../../components/Row";
import { Sheet } from "../../components/Sheet";
import { Tappable } from "../../components/Tappable";
import { useFormats } from "../../i18n/formats";
import { ageOf, describeEvent } from "./eventWords";
import { useChatState } from "./hooks";

const AGE_TICK_MS = 15_000;

function Age({ at }: { at: string }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), AGE_TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <Label dense size="caption" color="quiet" tabular>
      {ageOf(at, now, t)}
    </Label>
  );
}

/** The latest event. A tap lists the recent ones. */
export function EventBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const events = useChatState((state) => state.events);
  const [isListing, setListing] = useState(false);
  const [latest] = events;
  if (!latest) return null;

  const { icon, name, deed } = describeEvent(latest, t);
  return (
    <>
      <Tappable
        label={t("chat.events.latest", { name, deed })}
        accessibilityHint={t("chat.events.hint")}
        onPress={() => setListing(true)}
        style={styles.bar}
      >
        <Icon name={icon} color="accent" size={18} />
        <View style={styles.words}>
          <Label dense strong numberOfLines={1} style={styles.line}>
            {name}
          </Label>
          <Label dense numberOfLines={1} style={styles.line}>
            {deed}
          </Label>
        </View>
        <Age at={latest.at} />
      </Tappable>
      {isListing && <RecentEvents events={events} onClose={() => setListing(false)} />}
    </>
  );
}

function RecentEvents({ events, onClose }: { events: StreamEvent[]; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stamp } = useFormats();
  return (
    <Sheet title={t("chat.events.recent")} onClose={onClose}>
      <Group>
        {events.map((event) => {
          const { icon, name, deed } = describeEvent(event, t);
          const time = (
            <Label dense size="caption" color="quiet" tabular style={styles.time}>
              {stamp(event.at)}
            </Label>
          );
          return <Row key={event.id} icon={icon} title={name} detail={deed} trailing={time} />;
        })}
      </Group>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
  line: { maxWidth: "100%", lineHeight: 18 },
  time: { paddingRight: 6 },
}));
