import { Module } from "@nestjs/common";

import { EventsGateway } from "./events.gateway.js";
import { SignalDispatcher } from "./signal-dispatcher.js";
import { SocketRegistry } from "./socket-registry.js";

@Module({ providers: [EventsGateway, SignalDispatcher, SocketRegistry], exports: [SocketRegistry] })
export class EventsModule {}
