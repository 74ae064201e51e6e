import type { Status } from "@ips/shared/stages";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Package from "lucide-react-native/icons/package";
import PackageCheck from "lucide-react-native/icons/package-check";
import Ship from "lucide-react-native/icons/ship";
import Truck from "lucide-react-native/icons/truck";
import type { Glyph } from "../Icon";
import type { Tint } from "../tones";

export const stageLooks: Record<Status, { icon: Glyph; tone: Tint }> = {
  pending_confirmation: { icon: Clock, tone: "secondary" },
  booking_confirmed: { icon: CalendarCheck, tone: "green" },
  collected: { icon: Package, tone: "green" },
  on_the_water: { icon: Ship, tone: "green" },
  arrived_zimbabwe: { icon: MapPin, tone: "green" },
  out_for_delivery: { icon: Truck, tone: "green" },
  delivered: { icon: PackageCheck, tone: "green" },
  rejected: { icon: CircleX, tone: "error" },
  cancelled: { icon: CircleX, tone: "secondary" },
};
