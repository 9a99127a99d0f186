import type { ReactNode } from "react";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import AppText from "./AppText";

type FieldErrorProps = { message: string | undefined };

/** The validation message under a field. Renders nothing without a `message`. */
export default function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="footnote" color="danger">
      {message}
    </AppText>
  ) : null;
}
