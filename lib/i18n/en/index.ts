import { account } from "./account";
import { activity } from "./activity";
import { application } from "./application";
import { auth } from "./auth";
import { catalog } from "./catalog";
import { common } from "./common";
import { earnings } from "./earnings";
import { emergency } from "./emergency";
import { errors } from "./errors";
import { fieldErrors } from "./field-errors";
import { jobs } from "./jobs";
import { legal } from "./legal";
import { location } from "./location";
import { offers } from "./offers";
import { photos } from "./photos";
import { pricing } from "./pricing";
import { profile } from "./profile";
import { rating } from "./rating";
import { reports } from "./reports";
import { request } from "./request";
import { reviewer } from "./reviewer";
import { tracking } from "./tracking";
import { vehicles } from "./vehicles";

export const en = {
  account,
  activity,
  application,
  auth,
  catalog,
  common,
  earnings,
  emergency,
  errors,
  fieldErrors,
  jobs,
  legal,
  location,
  offers,
  photos,
  pricing,
  profile,
  rating,
  reports,
  request,
  reviewer,
  tracking,
  vehicles,
};
