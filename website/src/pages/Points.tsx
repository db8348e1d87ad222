import type { IconType } from "react-icons";
import { IconWell } from "../components/Row";
import css from "./pages.module.css";

interface PointsProps<Name extends string> {
  icons: Record<Name, IconType>;
  texts: Record<NoInfer<Name>, { title: string; detail: string }>;
  /** Side by side, where there is room. */
  across?: boolean;
}

export function Points<Name extends string>({ icons, texts, across }: PointsProps<Name>) {
  return (
    <ul className={css.points} data-across={across}>
      {(Object.keys(icons) as Name[]).map((name) => (
        <li key={name}>
          <IconWell icon={icons[name]} />
          <div>
            <h3>{texts[name].title}</h3>
            <p className="quiet">{texts[name].detail}</p>
          </div>
        </li>
      ))}
    </ul>
  );
}
