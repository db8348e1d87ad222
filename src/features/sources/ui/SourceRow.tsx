import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space, themedStyles, TOUCH_SIZE } from "../../../app/theme";
import { IconButton } from "../../../components/Button";
import { DragHandle } from "../../../components/DragHandle";
import { Icon, IconWell } from "../../../components/Icon";
import { Label } from "../../../components/Label";
import { Tappable } from "../../../components/Tappable";
import { useSources } from "../hooks";
import type { SourceRowModel } from "../rows";
import { Eye } from "./Eye";
import { kindIcon } from "./kindIcon";
import { rowNote } from "./rowNote";

const INDENT = 12;
/** Deeper rows stay at this level, so that their names keep some room. */
const DEEPEST_INDENT = 3;

export interface RowActions {
  toggle(row: SourceRowModel): void;
  expand(rowKey: string): void;
  inspect(row: SourceRowModel): void;
}

interface SourceRowProps extends SourceRowModel {
  actions: RowActions;
  /** The pins above and below, for a row that can be dragged among them. */
  pinAbove?: string;
  pinBelow?: string;
  hasRuleAbove: boolean;
  /** Expanded, with no row under it. */
  opensToNothing: boolean;
  narrow?: boolean;
}

export const SourceRow = memo(function SourceRow({
  actions,
  pinAbove,
  pinBelow,
  hasRuleAbove,
  opensToNothing,
  narrow,
  ...row
}: SourceRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pins } = useSources();
  const { pinId, isExpanded } = row;
  const name = row.copies > 1 ? `${row.name} ${row.copy}` : row.name;
  const note = rowNote(row, opensToNothing, t);
  const isOnAir = row.isShown && !row.isUnderHiddenParent;
  const opensUp = row.childCount !== null;
  const isDraggable = pinId !== null && Boolean(pinAbove ?? pinBelow);
  const inspect = { label: t("sources.details", { name }), onPress: () => actions.inspect(row) };
  const expand = {
    label: t(isExpanded ? "sources.collapse" : "sources.expand", { name }),
    "aria-expanded": isExpanded,
    onPress: () => actions.expand(row.rowKey),
    onLongPress: inspect.onPress,
    accessibilityActions: [{ name: "details", label: inspect.label }],
    onAccessibilityAction: inspect.onPress,
  };

  const icon = !narrow && (
    <View style={styles.lead}>
      <IconWell
        name={row.isGone ? "help" : kindIcon(row.kind)}
        color={isOnAir ? "accent" : "quiet"}
        size={32}
      />
      {isDraggable && (
        <View style={styles.grip}>
          <Icon name="reorder-two" size={12} />
        </View>
      )}
    </View>
  );

  return (
    <View
      testID="source-row"
      style={[
        styles.row,
        { paddingLeft: (narrow ? 10 : 6) + Math.min(row.depth, DEEPEST_INDENT) * INDENT },
        hasRuleAbove && styles.afterPins,
      ]}
    >
      {hasRuleAbove && <View style={styles.rule} />}
      {isDraggable ? (
        <DragHandle
          name={name}
          onStep={(step) => pins.move(pinId, (step < 0 ? pinAbove : pinBelow) ?? pinId)}
        >
          {icon}
        </DragHandle>
      ) : (
        opensUp && icon && <Tappable {...inspect}>{icon}</Tappable>
      )}
      <Tappable {...(opensUp ? expand : inspect)} accessibilityHint={note.text} style={styles.body}>
        {!isDraggable && !opensUp && icon}
        <View style={styles.texts}>
          <Label dense strong color={isOnAir ? "ink" : "quiet"} numberOfLines={note.text ? 1 : 2}>
            {row.name}
          </Label>
          {note.text ? (
            <Label dense size="caption" color={note.color} numberOfLines={1}>
              {note.text}
            </Label>
          ) : null}
        </View>
        {opensUp && (
          <View style={styles.expander}>
            <Icon name={isExpanded ? "chevron-down" : "chevron-forward"} color="accent" size={14} />
          </View>
        )}
      </Tappable>
      <IconButton
        icon={pinId === null ? "star-outline" : "star"}
        color={pinId === null ? "quiet" : "accent"}
        label={t(pinId === null ? "sources.pin" : "sources.unpin", { name })}
        onPress={() => (pinId === null ? pins.pin(row) : pins.unpin(pinId))}
      />
      {row.isGone ? (
        <View style={styles.lead} />
      ) : (
        <Eye
          label={t("sources.show", { name })}
          isShown={row.isShown}
          isMasked={row.isUnderHiddenParent}
          onPress={() => actions.toggle(row)}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 2,
    paddingRight: space.md,
    backgroundColor: colors.panel,
  },
  afterPins: { paddingTop: 11 },
  rule: {
    position: "absolute",
    top: 4,
    left: space.md,
    right: space.md,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.line,
  },
  lead: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  grip: {
    position: "absolute",
    right: 1,
    bottom: 1,
    alignItems: "center",
    justifyContent: "center",
    width: 17,
    height: 17,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.round,
    backgroundColor: colors.panel,
  },
  body: { flex: 1, flexDirection: "row", alignItems: "center" },
  texts: { flexShrink: 1, paddingLeft: 3 },
  expander: { marginLeft: 6, padding: 3, borderRadius: radius.round, backgroundColor: colors.well },
}));
