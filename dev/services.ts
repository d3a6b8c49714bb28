import { memoizeOne } from "memoize-one";

import { createServices } from "@/services";

import { createBrowserDevice } from "./stand-ins";

export const getServices = memoizeOne(() => createServices(createBrowserDevice()));
