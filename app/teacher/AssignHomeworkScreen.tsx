import type { ReactNode } from "react";

import Screen from "@/components/common/Screen";
import AssignmentForm from "@/components/teacher/homework/AssignmentForm";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import type { RootScreenProps } from "@/types/navigation";

export default function AssignHomeworkScreen({
  route: { params },
}: RootScreenProps<"AssignHomework">): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <Screen background="surface">
      <AssignmentForm {...params} onClose={closeScreen} />
    </Screen>
  );
}
