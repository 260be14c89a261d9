import type { Registration } from "@/core/island/registration";
import type { BuiltInFeed } from "@/core/news/builtInFeeds";

export type ApnsEnvironment = Registration["apnsEnvironment"];

export interface ApnsEndpoint {
  host: string;
  port: number;
  keyId: string;
  /** The content of the .p8 file. */
  privateKey: string;
  /** Replaces the system's certificate authorities. */
  caCertificate?: string;
}

export interface ApnsConfig {
  teamId: string;
  bundleId: string;
  /** Registrations for an environment without an endpoint are refused. */
  endpoints: Partial<Record<ApnsEnvironment, ApnsEndpoint>>;
  /** HTTP/2 connections per environment. */
  connectionCount: number;
}

export interface RelayConfig {
  host: string;
  /** 0 selects a free port. */
  port: number;
  databaseUrl: string;
  apns: ApnsConfig;
  providers: { coinbaseUrl: string; coinbaseWebSocketUrl: string; yahooUrl: string };
  /** Only feeds with a `breakingSignal` are polled. */
  newsFeeds: readonly BuiltInFeed[];
  /** The limit for one client address, in one relay process. */
  maxRequestsPerMinute: number;
  /** Bounds the rows and rules that one client address can add. Unlimited when absent. */
  maxNewDevicesPerHour?: number;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
}
