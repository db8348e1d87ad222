import type { ComponentProps, ReactNode } from "react";
import type { IconType } from "react-icons";
import { Link } from "wouter";
import css from "./Button.module.css";

interface Looks {
  look?: "primary" | "quiet" | "plain" | "danger";
  icon?: IconType;
  large?: boolean;
}

type ButtonProps = Looks & ComponentProps<"button"> & { busy?: boolean };

export function Button({ look = "primary", icon: Icon, large, busy, children, ...rest }: ButtonProps) {
  return (
    <button
      type="button"
      className={css.button}
      data-look={look}
      data-large={large}
      aria-busy={busy}
      {...rest}
      disabled={busy || rest.disabled}
    >
      {Icon && <Icon aria-hidden />}
      {children}
    </button>
  );
}

export function ButtonLink({
  look = "primary",
  large,
  href,
  children,
}: Looks & { href: string; children: ReactNode }) {
  const Anchor = href.startsWith("#") ? "a" : Link;
  return (
    <Anchor href={href} className={css.button} data-look={look} data-large={large}>
      {children}
    </Anchor>
  );
}

export function IconButton({
  icon: Icon,
  label,
  ...rest
}: ComponentProps<"button"> & { icon: IconType; label: string }) {
  return (
    <button type="button" className={css.iconButton} aria-label={label} title={label} {...rest}>
      <Icon aria-hidden />
    </button>
  );
}
