import type { PasswordChange, Profile, ProfileDetails } from "@ips/shared/contracts/accounts";
import { dayOf, showDayAndYear } from "@ips/shared/date-wording";
import { COUNTRY_NAMES } from "@ips/shared/people";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import User from "lucide-react-native/icons/user";
import UserX from "lucide-react-native/icons/user-x";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { CallButton } from "../CallButton";
import { Callout } from "../Callout";
import { Card } from "../Card";
import { ConfirmDialog } from "../ConfirmDialog";
import { ListRow } from "../ListRow";
import { Screen } from "../Screen";
import { DetailsDialog, PasswordDialog } from "./ProfileDialogs";

interface ProfileViewProps {
  profile: Profile;
  officePhone?: string;
  onEdit: (details: ProfileDetails) => Promise<unknown>;
  onChangePassword: (change: PasswordChange) => Promise<unknown>;
  onRequestDeletion: () => Promise<unknown>;
  onSignOut: () => void;
}

const whatDeletionDoes =
  "The office deletes your account, details and files once none of your shipments is active. " +
  "Shipment numbers, dates and totals are kept, tied to no one.";

export function ProfileView({ profile, officePhone, ...actions }: ProfileViewProps): ReactElement {
  const [open, setOpen] = useState<"details" | "password" | "deletion">();
  const close = (): void => setOpen(undefined);
  const place = [profile.city, profile.postcode].filter(Boolean).join(", ");
  const requestedAt = profile.deletionRequestedAt;
  return (
    <Screen title="Profile">
      <Card>
        <ListRow icon={User} title={profile.name} detail={profile.email} />
        <ListRow icon={Phone} title={profile.phone ?? "No phone number"} />
        {profile.role === "customer" && (
          <ListRow
            icon={MapPin}
            title={place || "No postcode or town"}
            detail={`${COUNTRY_NAMES[profile.country]} · prices in ${profile.currency}`}
          />
        )}
        <Button label="Edit details" icon={Pencil} variant="secondary" onPress={() => setOpen("details")} />
      </Card>
      <Card>
        <ListRow icon={KeyRound} title="Change password" onPress={() => setOpen("password")} />
        {requestedAt ? (
          <Callout
            title={`Deletion requested on ${showDayAndYear(dayOf(new Date(requestedAt)))}`}
            message={whatDeletionDoes}
          />
        ) : (
          <ListRow icon={UserX} title="Request data deletion" onPress={() => setOpen("deletion")} />
        )}
      </Card>
      {officePhone ? <CallButton label={`Call the office: ${officePhone}`} phone={officePhone} /> : null}
      <Button label="Sign out" icon={LogOut} variant="quiet" onPress={actions.onSignOut} />
      {open === "details" && <DetailsDialog profile={profile} onSave={actions.onEdit} onClose={close} />}
      {open === "password" && <PasswordDialog onSave={actions.onChangePassword} onClose={close} />}
      {open === "deletion" && (
        <ConfirmDialog
          title="Delete your data?"
          message={whatDeletionDoes}
          confirmLabel="Request deletion"
          danger
          onConfirm={actions.onRequestDeletion}
          onClose={close}
        />
      )}
    </Screen>
  );
}
