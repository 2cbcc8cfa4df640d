import { formatLicensePlate } from "@brazilian-utils/brazilian-utils/format-license-plate";
import {
  mdiCheck,
  mdiCheckBold,
  mdiClose,
  mdiHazardLights,
  mdiLinkOff,
  mdiMapMarker,
  mdiMapMarkerCheck,
  mdiRadar,
  mdiTowTruck,
  mdiWrench,
} from "@mdi/js";
import Handlebars from "handlebars";
import { MINUTE_MS, SECOND_MS } from "../../core/clock";
import type { Locale } from "../../core/validation/common-schemas";
import { SERVICE_NAMES } from "../../professionals/catalog";
import type { RequestStatus } from "../../requests/state-machine";
import type { SharedJob } from "../shared-job";
import { TEMPLATE } from "./template";
import { PAGE_TEXTS } from "./texts";

const STEP_STATUSES = ["hired", "en_route", "arrived", "in_service", "completed"] as const;
const ICONS = { logo: mdiHazardLights, check: mdiCheck, marker: mdiMapMarker };

/** A live page refreshes itself. `expired` is live because the driver can retry. */
const APPEARANCE_BY_STATE = {
  searching: { iconPath: mdiRadar, tone: "primary", isLive: true },
  hired: { iconPath: mdiTowTruck, tone: "primary", isLive: true },
  en_route: { iconPath: mdiTowTruck, tone: "primary", isLive: true },
  arrived: { iconPath: mdiMapMarkerCheck, tone: "primary", isLive: true },
  in_service: { iconPath: mdiWrench, tone: "primary", isLive: true },
  completed: { iconPath: mdiCheckBold, tone: "success", isLive: false },
  cancelled: { iconPath: mdiClose, tone: "neutral", isLive: false },
  expired: { iconPath: mdiRadar, tone: "neutral", isLive: true },
  unavailable: { iconPath: mdiLinkOff, tone: "neutral", isLive: false },
};

const renderTemplate = Handlebars.compile(TEMPLATE);

function describeSteps(status: RequestStatus, locale: Locale): object[] {
  const currentIndex = STEP_STATUSES.findIndex((stepStatus) => stepStatus === status);
  if (currentIndex < 0) return [];
  return STEP_STATUSES.map((stepStatus, index) => ({
    number: index + 1,
    label: PAGE_TEXTS[locale].steps[stepStatus],
    isReached: index <= currentIndex,
    isCurrent: index === currentIndex,
    isDone: index < currentIndex || status === "completed",
  }));
}

function describeCompany({ legalName, truckPlate }: NonNullable<SharedJob["company"]>): object {
  // Only the older plates are written with a hyphen.
  const plate = formatLicensePlate(truckPlate);
  return { legalName, plate, isMercosulPlate: !plate.includes("-") };
}

function describePosition(
  { lat, lng, ageMs }: NonNullable<SharedJob["position"]>,
  locale: Locale,
): object {
  const formatter = new Intl.RelativeTimeFormat(locale, { numeric: "auto" });
  const isStale = ageMs >= MINUTE_MS;
  return {
    mapUrl: `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)}%2C${lng.toFixed(5)}`,
    isStale,
    age: isStale
      ? formatter.format(-Math.floor(ageMs / MINUTE_MS), "minute")
      : formatter.format(-Math.floor(ageMs / SECOND_MS), "second"),
  };
}

function describeJob({ service, status, company, position }: SharedJob, locale: Locale): object {
  return {
    serviceName: SERVICE_NAMES[locale][service],
    steps: describeSteps(status, locale),
    company: company && describeCompany(company),
    position: position && describePosition(position, locale),
  };
}

/** `job` is null for a link that is unknown, revoked or expired. */
export function renderSharePage(job: SharedJob | null, locale: Locale): string {
  const texts = PAGE_TEXTS[locale];
  const otherLocale = locale === "en" ? "pt-BR" : "en";
  const state = job?.status ?? "unavailable";
  const { title, description } = texts.states[state];
  const isTowing = job?.status === "in_service" && job.service === "tow";

  return renderTemplate({
    ...APPEARANCE_BY_STATE[state],
    ...(job && describeJob(job, locale)),
    title: job?.etaMin ? `${texts.arrivesIn} ${job.etaMin} min` : title,
    description: isTowing ? texts.towing : description,
    locale,
    texts,
    icons: ICONS,
    otherLanguage: { locale: otherLocale, name: PAGE_TEXTS[otherLocale].languageName },
  });
}
