import { once } from "node:events";
import {
  constants,
  createSecureServer,
  type IncomingHttpHeaders,
  type ServerHttp2Session,
  type ServerHttp2Stream,
} from "node:http2";
import type { AddressInfo } from "node:net";
import { type Observable, Subject } from "rxjs";
import type { Clock } from "@/core/time/clock";
import type { Fault, ReceivedPush } from "@/dev/protocol";
import { checkProviderToken } from "@/dev/server/apns/checkProviderToken";
import { checkRequest, DEVICE_PATH, type Refusal } from "@/dev/server/apns/checkRequest";
import { createDeliveryFilter } from "@/dev/server/apns/createDeliveryFilter";
import {
  createLocalhostCertificate,
  createSigningKey,
} from "@/dev/server/apns/createTestCredentials";
import type { ApnsConfig, ApnsEndpoint } from "@/relay/config";

const SLOW_RESPONSE_MS = 4000;
const TEAM_ID = "TESTTEAM01";
const BUNDLE_ID = "app.skerry";

/** One request and its result, whether or not the push reached the phone. */
export interface ApnsExchange {
  push: ReceivedPush;
  headers: IncomingHttpHeaders;
  status: number;
  /** Why APNs refused the push or, with status 200, why iOS would discard it. */
  reason?: string;
}

export interface FakeApnsServer {
  /** The `apns` part of the relay's configuration, with newly generated keys. */
  config: ApnsConfig;
  /** The pushes that reach the phone. */
  pushes$: Observable<ReceivedPush>;
  exchanges$: Observable<ApnsExchange>;
  /** Answers 410 for `token` from now on. */
  unregisterToken(token: string): void;
  /** "slow" delays by 4 s, "offline" drops connections, and "refusing" answers 503. */
  setFault(fault: Fault): void;
  /** Answers valid requests with the refusal that `getRefusal` returns for them, if any. */
  setRefusal(getRefusal?: (push: ReceivedPush) => Refusal | undefined): void;
  sendGoaway(): void;
  close(): Promise<void>;
}

function parsePayload(body: Buffer): ReceivedPush["payload"] {
  try {
    return Object(JSON.parse(body.toString()));
  } catch {
    return Object();
  }
}

function readPush(headers: IncomingHttpHeaders, body: Buffer): ReceivedPush {
  return {
    token: headers[":path"]?.slice(DEVICE_PATH.length) ?? "",
    pushType: headers["apns-push-type"] as ReceivedPush["pushType"],
    priority: Number(headers["apns-priority"] ?? 10),
    collapseId: headers["apns-collapse-id"] as string | undefined,
    payload: parsePayload(body),
  };
}

/** Serves both APNs environments on one loopback port, over HTTP/2 with TLS. */
export async function startFakeApnsServer(options: {
  clock: Clock;
  port?: number;
}): Promise<FakeApnsServer> {
  const certificate = await createLocalhostCertificate();
  const sandboxKey = createSigningKey("SANDBOXKEY");
  const productionKey = createSigningKey("PRODUCTKEY");
  const account = { teamId: TEAM_ID, bundleId: BUNDLE_ID, keys: [sandboxKey, productionKey] };
  const getDiscardReason = createDeliveryFilter(options.clock);
  const pushes$ = new Subject<ReceivedPush>();
  const exchanges$ = new Subject<ApnsExchange>();
  const sessions = new Set<ServerHttp2Session>();
  const unregisteredAtByToken = new Map<string, number>();
  // Like APNs, this verifies a JWT once per connection instead of once per push.
  const verifiedJwtBySession = new WeakMap<object, string | undefined>();
  let fault: Fault = "none";
  let getInjectedRefusal: Parameters<FakeApnsServer["setRefusal"]>[0];

  function authenticate(session: object, authorization?: string): Refusal | undefined {
    if (authorization && verifiedJwtBySession.get(session) === authorization) return undefined;
    const refusal = checkProviderToken(authorization, account);
    if (!refusal) verifiedJwtBySession.set(session, authorization);
    return refusal;
  }

  function checkAvailability(push: ReceivedPush): Refusal | undefined {
    if (fault === "refusing") return { status: 503, reason: "ServiceUnavailable" };
    const timestamp = unregisteredAtByToken.get(push.token);
    if (timestamp !== undefined) return { status: 410, reason: "Unregistered", timestamp };
    return getInjectedRefusal?.(push);
  }

  function respond(stream: ServerHttp2Stream, headers: IncomingHttpHeaders, body: Buffer): void {
    if (!stream.session || stream.closed) return;
    const push = readPush(headers, body);
    const refusal =
      authenticate(stream.session, headers.authorization) ??
      checkRequest(headers, body, BUNDLE_ID) ??
      checkAvailability(push);
    if (refusal) {
      const { status, ...response } = refusal;
      stream.respond({ ":status": status });
      stream.end(JSON.stringify(response));
      exchanges$.next({ push, headers, status, reason: response.reason });
      return;
    }
    stream.respond({ ":status": 200 }, { endStream: true });
    const reason = getDiscardReason(push);
    exchanges$.next({ push, headers, status: 200, reason });
    if (!reason) pushes$.next(push);
  }

  function dropConnections(): void {
    for (const session of sessions) session.destroy();
  }

  const server = createSecureServer({ ...certificate, settings: { maxConcurrentStreams: 1000 } });
  server.on("session", (session) => {
    sessions.add(session);
    session.on("close", () => sessions.delete(session));
    if (fault === "offline") session.destroy();
  });
  server.on("stream", (stream: ServerHttp2Stream, headers) => {
    const chunks: Buffer[] = [];
    // A client that resets its stream needs no response.
    stream.on("error", () => {});
    stream.on("data", (chunk: Buffer) => chunks.push(chunk));
    stream.on("end", () => {
      const body = Buffer.concat(chunks);
      if (fault === "slow") setTimeout(respond, SLOW_RESPONSE_MS, stream, headers, body).unref();
      else respond(stream, headers, body);
    });
  });
  await once(server.listen(options.port ?? 0, "127.0.0.1"), "listening");

  const { port } = server.address() as AddressInfo;
  const buildEndpoint = ({ keyId, privateKey }: typeof sandboxKey): ApnsEndpoint => ({
    host: "localhost",
    port,
    keyId,
    privateKey,
    caCertificate: certificate.cert,
  });

  return {
    config: {
      teamId: TEAM_ID,
      bundleId: BUNDLE_ID,
      endpoints: { sandbox: buildEndpoint(sandboxKey), production: buildEndpoint(productionKey) },
      connectionCount: 1,
    },
    pushes$,
    exchanges$,
    unregisterToken(token) {
      if (!unregisteredAtByToken.has(token)) {
        unregisteredAtByToken.set(token, options.clock.getNowMs());
      }
    },
    setFault(newFault) {
      fault = newFault;
      if (fault === "offline") dropConnections();
    },
    setRefusal(getRefusal) {
      getInjectedRefusal = getRefusal;
    },
    sendGoaway() {
      const reason = Buffer.from(JSON.stringify({ reason: "Shutdown" }));
      for (const session of sessions) session.goaway(constants.NGHTTP2_NO_ERROR, 0, reason);
    },
    async close() {
      fault = "offline";
      dropConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
