import { Router } from "express";
import { z } from "zod";
import { NotFoundError } from "../src/core/errors";
import { parseInput } from "../src/core/validation/parse-input";
import { phoneSchema } from "../src/core/validation/phone-schema";
import type { FakeSmsSender } from "./fake-sms-sender";

const smsQuerySchema = z.object({ phone: phoneSchema });

/** Serves the latest SMS of a phone number. */
export function createSmsRouter(smsSender: FakeSmsSender): Router {
  return Router().get("/dev/sms", (request, response) => {
    const { phone } = parseInput(smsQuerySchema, request.query);
    const text = smsSender.latestTextByPhone.get(phone);
    if (text === undefined) throw new NotFoundError("SMS to", phone);
    response.json({ text });
  });
}
