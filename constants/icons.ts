import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { PaymentMethod, RequestStatus, Service, VehicleClass } from "@/lib/api/generated";
import type { ColorName } from "@/theme.config";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const SERVICE_ICONS: Record<Service, { icon: IconName; color: ColorName }> = {
  tow: { icon: "tow-truck", color: "primaryText" },
  tire: { icon: "tire", color: "info" },
  jump: { icon: "car-battery", color: "warning" },
  fuel: { icon: "gas-station", color: "success" },
  locksmith: { icon: "key-variant", color: "tertiary" },
};

export const VEHICLE_CLASS_ICONS: Record<VehicleClass, IconName> = {
  car: "car-hatchback",
  motorcycle: "motorbike",
  van: "van-passenger",
  pickup: "car-pickup",
  suv: "car-estate",
  utility: "van-utility",
  truck: "truck",
  bus: "bus-side",
  machine: "excavator",
};

export const PAYMENT_ICONS: Record<PaymentMethod | "card", { icon: IconName; color: ColorName }> = {
  cash: { icon: "cash", color: "success" },
  card: { icon: "credit-card-outline", color: "info" },
  debit: { icon: "credit-card-outline", color: "info" },
  credit: { icon: "credit-card", color: "warning" },
  pix: { icon: "qrcode", color: "tertiary" },
};

export const STATUS_COLORS: Record<RequestStatus, ColorName> = {
  searching: "warning",
  hired: "info",
  en_route: "info",
  arrived: "info",
  in_service: "info",
  completed: "success",
  cancelled: "error",
  expired: "onSurfaceVariant",
};
