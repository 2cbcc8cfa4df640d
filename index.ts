import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/app";
import { createNativeServices } from "@/lib/services/native/native-services";

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
