import type { BadgeArt, ChatMessage } from "@scenelamp/contract/chat";
import { memo } from "react";
import { Text, View } from "react-native";
import { space, themedStyles, useScheme } from "../../app/theme";
import { Label } from "../../components/Label";
import { Badge } from "./Badge";
import { InlinePicture } from "./InlinePicture";
import { nameColor } from "./nameColor";
import { piecesOf } from "./pieces";

const LINE_HEIGHT = 22;
const MARK_WIDTH = 3;

interface MessageRowProps {
  message: ChatMessage;
  channel: string;
  badgeArt: BadgeArt;
  size: "body" | "row";
}

export const MessageRow = memo(function MessageRow({ message, channel, badgeArt, size }: MessageRowProps) {
  const styles = useStyles();
  const color = nameColor(message, useScheme());
  const pieces = piecesOf(message, channel);
  const isMention = message.login !== channel && pieces.some(({ kind }) => kind === "mention");
  return (
    <View testID="chat-message" style={[styles.row, isMention && styles.mentionRow]}>
      <Label size={size} style={styles.line}>
        {message.badges.map((id) => (
          <Badge key={id} id={id} art={badgeArt} />
        ))}
        <Text style={[styles.name, { color }]}>{message.user}</Text>{" "}
        {pieces.map((piece, index) => {
          const { text } = piece;
          if (piece.kind === "emote")
            return (
              <InlinePicture
                key={index}
                url={message.emoteUrls[piece.id]}
                name={text}
                size={LINE_HEIGHT}
                fallback={text}
              />
            );
          if (piece.kind === "text" || !isMention) return text;
          return (
            <Text key={index} testID="chat-mention" style={styles.mention}>
              {text}
            </Text>
          );
        })}
      </Label>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: space.md, paddingVertical: 3 },
  mentionRow: {
    paddingLeft: space.md - MARK_WIDTH,
    borderLeftWidth: MARK_WIDTH,
    borderLeftColor: colors.accent,
    backgroundColor: colors.well,
  },
  line: { lineHeight: LINE_HEIGHT },
  name: { fontWeight: "700" },
  mention: { fontWeight: "700", color: colors.accent },
}));
