import { Injectable } from "@nestjs/common";
import type { Request, RequestHandler } from "express";
import { Pool } from "pg";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";

import { SocketRegistry } from "../events/socket-registry.js";

/** The route's pattern, because a label for each distinct URL would grow without bound. */
function getRouteLabel(request: Request): string {
  const path: unknown = request.route?.path;
  return typeof path === "string" ? path : "unmatched";
}

@Injectable()
export class MetricsService {
  private readonly registry = new Registry();
  private readonly requestDuration = new Histogram({
    name: "paraph_http_request_duration_seconds",
    help: "Duration of HTTP requests",
    labelNames: ["method", "route", "status"],
    registers: [this.registry],
  });

  constructor(pool: Pool, sockets: SocketRegistry) {
    collectDefaultMetrics({ register: this.registry });
    this.addGauge("paraph_event_sockets", "Authenticated /events sockets", () =>
      sockets.countSockets(),
    );
    this.addGauge("paraph_database_connections", "Open pool connections", () => pool.totalCount);
    this.addGauge(
      "paraph_database_waiting_requests",
      "Requests that wait for a connection",
      () => pool.waitingCount,
    );
  }

  createRequestTimer(): RequestHandler {
    return (request, response, next) => {
      const stopTimer = this.requestDuration.startTimer();
      response.once("finish", () => {
        stopTimer({
          method: request.method,
          route: getRouteLabel(request),
          status: response.statusCode,
        });
      });
      next();
    };
  }

  renderMetrics(): Promise<string> {
    return this.registry.metrics();
  }

  private addGauge(name: string, help: string, getValue: () => number): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [],
      collect: () => gauge.set(getValue()),
    });
    this.registry.registerMetric(gauge);
  }
}
