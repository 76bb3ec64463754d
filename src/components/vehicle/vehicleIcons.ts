import type { LucideIcon } from "lucide-react-native";
import bike from "lucide-react-native/icons/bike";
import bus from "lucide-react-native/icons/bus";
import car from "lucide-react-native/icons/car";
import motorbike from "lucide-react-native/icons/motorbike";
import scooter from "lucide-react-native/icons/scooter";
import tractor from "lucide-react-native/icons/tractor";
import truck from "lucide-react-native/icons/truck";
import van from "lucide-react-native/icons/van";
import type { VehicleIcon } from "@/rules/tariff";

export const VEHICLE_GLYPHS: Record<VehicleIcon, LucideIcon> = {
  motorbike,
  car,
  bike,
  scooter,
  van,
  truck,
  bus,
  tractor,
};
