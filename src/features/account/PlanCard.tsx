import { TRIAL_DAYS, type Account as Profile } from "@scenelamp/contract/account";
import { trialDaysLeft } from "@scenelamp/contract/wording";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, themedStyles } from "../../app/theme";
import { Group } from "../../components/Group";
import { Label } from "../../components/Label";
import { Tag } from "../../components/Tag";
import { useFormats } from "../../i18n/formats";
import { describeStanding } from "./trial";

const TONE_OF_PLAN = { trial: "accent", active: "healthy", expired: "neutral" } as const;

export function PlanCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const { email, plan, trialEndsAt } = profile;
  const daysLeft = trialDaysLeft(profile);
  return (
    <Group>
      <View style={styles.card}>
        <View style={styles.owner}>
          <View aria-hidden style={styles.initial}>
            <Label size="display" color="accent" dense>
              {email.charAt(0).toUpperCase()}
            </Label>
          </View>
          <View style={styles.names}>
            <Label size="title" numberOfLines={2}>
              {email}
            </Label>
            <Tag tone={TONE_OF_PLAN[plan]} text={t(`account.plan.${plan}`)} style={styles.tag} />
          </View>
        </View>
        <Label size="row" strong>
          {describeStanding(profile)(t)}
        </Label>
        {plan === "trial" && (
          <View aria-hidden style={styles.days}>
            {Array.from({ length: TRIAL_DAYS }, (_, day) => (
              <View key={day} style={[styles.day, day < daysLeft && styles.dayLeft]} />
            ))}
          </View>
        )}
        <Label color="quiet">{t(`account.outlook.${plan}`, { date: formats.date(trialEndsAt) })}</Label>
      </View>
    </Group>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm, padding: space.lg },
  owner: { flexDirection: "row", alignItems: "center", gap: space.md, marginBottom: space.sm },
  initial: {
    alignItems: "center",
    justifyContent: "center",
    width: 56,
    height: 56,
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
  names: { flex: 1, gap: space.xs },
  tag: { alignSelf: "flex-start" },
  days: { flexDirection: "row", gap: 3 },
  day: { flex: 1, height: 8, borderRadius: 3, backgroundColor: colors.line },
  dayLeft: { backgroundColor: colors.accent },
}));
