// Preloaded by the commands that run from source, so that they use the development database.
import { developmentEnvironment } from "./environment";

Object.assign(process.env, developmentEnvironment);
