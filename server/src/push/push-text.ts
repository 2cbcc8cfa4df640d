import type { Locale } from "../core/validation/common-schemas";
import { SERVICE_NAMES } from "../professionals/catalog";
import { EN_PUSH_TEXTS } from "./locales/en";
import { PT_BR_PUSH_TEXTS, type PushTexts } from "./locales/pt-br";
import type { PushMessage } from "./schemas";

const PUSH_TEXTS: Record<Locale, PushTexts> = { "pt-BR": PT_BR_PUSH_TEXTS, en: EN_PUSH_TEXTS };

// A quoted price is always a whole number of reais.
const PRICE_OPTIONS = { style: "currency", currency: "BRL", maximumFractionDigits: 0 } as const;
const PRICE_FORMATS: Record<Locale, Intl.NumberFormat> = {
  "pt-BR": new Intl.NumberFormat("pt-BR", PRICE_OPTIONS),
  en: new Intl.NumberFormat("en", PRICE_OPTIONS),
};

function formatPrice(priceCents: number, locale: Locale): string {
  return PRICE_FORMATS[locale].format(priceCents / 100);
}

export function formatPushText(
  message: PushMessage,
  locale: Locale,
): { title: string; body: string } {
  const texts = PUSH_TEXTS[locale];
  switch (message.kind) {
    case "incoming_request":
    case "instant_quote_sent":
    case "hired": {
      const { title, body } = texts[message.kind];
      const serviceName = SERVICE_NAMES[locale][message.service];
      return {
        title,
        body: `${serviceName} · ${formatPrice(message.priceCents, locale)}. ${body}`,
      };
    }
    case "first_offer": {
      const { title, body } = texts.first_offer;
      return {
        title,
        body: `${formatPrice(message.priceCents, locale)} · ${message.etaMin} min. ${body}`,
      };
    }
    case "status_changed":
      return texts.status_changed[message.status];
    case "cancelled":
      return texts.cancelled[message.cancelledBy];
    case "review_decision":
      return texts.review_decision[message.decision];
    case "report_outcome":
      return texts.report_outcome;
  }
}
