import type { SmsSender } from "./auth/sms-sender";
import type { Clock } from "./core/clock";
import type { DocumentStore } from "./documents/document-store";
import type { PushSender } from "./push/push-sender";
import type { ReviewMailer } from "./review/review-mailer";
import type { RouteCalculator } from "./routing/route-calculator";

/** What touches the outside world. Each entry point passes its own implementations. */
export interface ServerServices {
  clock: Clock;
  smsSender: SmsSender;
  documentStore: DocumentStore;
  routeCalculator: RouteCalculator;
  /** Absent when the operator runs no push gateway. */
  pushSender?: PushSender;
  /** Absent when the operator has configured no SMTP server. */
  reviewMailer?: ReviewMailer;
}
