import type { ReactElement } from "react";
import { useOffice, useSaveOffice } from "../../src/query/office";
import { SettingsView } from "../../src/ui/settings/SettingsView";

export default function SettingsRoute(): ReactElement {
  return <SettingsView office={useOffice()} onSave={useSaveOffice()} />;
}
