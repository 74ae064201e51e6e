import { router } from "expo-router";
import type { ReactElement } from "react";
import { useProfile } from "../../src/auth/sessions";
import { useDevicePlace } from "../../src/location/device-place";
import { useOffice } from "../../src/query/office";
import { useRoutes } from "../../src/query/routes";
import { SchedulesView } from "../../src/ui/schedules/SchedulesView";

export default function SchedulesRoute(): ReactElement {
  const profile = useProfile();
  const device = useDevicePlace(profile.country);
  return (
    <SchedulesView
      {...device}
      profile={profile}
      officePhone={useOffice().data?.phone}
      routes={useRoutes(device.place ?? {})}
      onBook={(routeId, date) => router.push({ pathname: "/book", params: { routeId, date } })}
      onGetQuote={() => router.push("/quotes/new")}
    />
  );
}
