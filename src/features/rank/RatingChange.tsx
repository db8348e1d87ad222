import { Label } from "../../components/Label";
import { useFormats } from "../../i18n/formats";

/** A loss is not red, since red means on air. */
export function RatingChange({ change }: { change: number }) {
  const { number } = useFormats();
  return (
    <Label dense strong tabular color={change > 0 ? "healthy" : "quiet"}>
      {`${change > 0 ? "+" : "−"}${number(Math.abs(change))}`}
    </Label>
  );
}
