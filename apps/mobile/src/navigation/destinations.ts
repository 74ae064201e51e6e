import type { Profile } from "@ips/shared/contracts/accounts";
import Banknote from "lucide-react-native/icons/banknote";
import Container from "lucide-react-native/icons/container";
import FastForward from "lucide-react-native/icons/fast-forward";
import House from "lucide-react-native/icons/house";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Package from "lucide-react-native/icons/package";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Route from "lucide-react-native/icons/route";
import ScanLine from "lucide-react-native/icons/scan-line";
import Settings from "lucide-react-native/icons/settings";
import Tag from "lucide-react-native/icons/tag";
import User from "lucide-react-native/icons/user";
import UserX from "lucide-react-native/icons/user-x";
import Users from "lucide-react-native/icons/users";
import type { Destination } from "../ui/NavFrame";

/** Each role's top-level screens, its home first. */
export const destinations: Record<Profile["role"], [Destination, ...Destination[]]> = {
  customer: [
    { path: "/", label: "Home", icon: House },
    { path: "/quotes", label: "Quotes", icon: Tag },
    { path: "/recipients", label: "Recipients", icon: Users },
    { path: "/profile", label: "Profile", icon: User },
  ],
  staff: [
    { path: "/office", label: "Dashboard", icon: LayoutDashboard },
    { path: "/office/shipments", label: "Shipments", icon: Package },
    { path: "/office/containers", label: "Containers", icon: Container },
    { path: "/office/moves", label: "Stage update", icon: FastForward },
    { path: "/office/handover", label: "Handover", icon: ScanLine },
    { path: "/office/quotes", label: "Quotes", icon: Tag },
    { path: "/office/proofs", label: "Payments", icon: ReceiptText },
    { path: "/office/deletions", label: "Deletions", icon: UserX },
    { path: "/office/routes", label: "Routes", icon: Route },
    { path: "/office/prices", label: "Prices", icon: Banknote },
    { path: "/office/settings", label: "Settings", icon: Settings },
    { path: "/office/team", label: "Team", icon: Users },
    { path: "/office/profile", label: "Profile", icon: User },
  ],
  agent: [
    { path: "/agent", label: "Handover", icon: ScanLine },
    { path: "/agent/profile", label: "Profile", icon: User },
  ],
};
