import "@expo/metro-runtime";
import "intl-pluralrules";
import { registerRootComponent } from "expo";

import { AppRoot } from "@/app-root";

import { mountOfflineSwitch } from "./offline-switch";

mountOfflineSwitch();
registerRootComponent(AppRoot);
