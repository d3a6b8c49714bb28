import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { SessionEditor } from "@/components/history/SessionEditor";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { useServices } from "@/hooks/useServices";
import { findSession } from "@/services/history";

export default function EditSessionRoute(): ReactElement {
  const { id, month } = useLocalSearchParams<{ id: string; month: string }>();
  const services = useServices();
  const [session] = useState(() => findSession(services, month, id));
  return session ? <SessionEditor session={session} /> : <NotFoundScreen recordName="session" />;
}
