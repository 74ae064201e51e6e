import { useLocalSearchParams } from "expo-router";
import { lazy, type ReactElement, Suspense } from "react";
import { useProfile } from "../../src/auth/sessions";
import { useHandover } from "../../src/query/handover";
import { useOffice } from "../../src/query/office";

// Two routes share this screen, so a plain import would put the camera in every visitor's first download.
const HandoverView = lazy(() => import("../../src/ui/handover/HandoverView"));

export default function HandoverRoute(): ReactElement {
  const { q } = useLocalSearchParams<{ q?: string }>();
  return (
    <Suspense>
      <HandoverView
        {...useHandover(q)}
        prefill={q}
        inOffice={useProfile().role === "staff"}
        officePhone={useOffice().data?.phone}
      />
    </Suspense>
  );
}
