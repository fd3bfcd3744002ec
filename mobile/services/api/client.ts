import { clockCorrection, toInstant } from "@onceover/core";
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios";
import axiosRetry, { exponentialDelay, isNetworkError } from "axios-retry";
import { millisecondsInDay } from "date-fns/constants";
import type { z } from "zod";
import type { Stores } from "@/stores";
import { serverNow } from "@/stores/session";
import { ApiError, isNewVehicle, UnreadableAnswer } from "./errors";
import { startStallTimer } from "./stallTimer";

const TIMEOUT_MS = 15_000;
const FIRST_REPEAT_MS = 50;
const DEVICE_TIME = "X-Device-Time";

/** Leaves the phone's time out of a request, so that the server corrects no time in it. */
export const WITHOUT_DEVICE_TIME = { [DEVICE_TIME]: false } as const;

export type ApiRequest = Omit<AxiosRequestConfig, "headers"> & {
  headers?: Record<string, string | false>;
  /** How long it may be silent. It may be as slow as it likes. */
  timeout?: number;
  /** The size of a file in its body. */
  uploadBytes?: number;
  /** Lets it run on after a sign-out. */
  outlivesSession?: boolean;
};
export type Send = <Reply>(reply: z.ZodType<Reply>, request: ApiRequest) => Promise<Reply>;

export const authorization = (token: string | null): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

export function createClient(
  apiUrl: string,
  { runtime, session, log }: Stores,
  onProblem: (code: string) => void,
): Send {
  const http = axios.create({
    baseURL: apiUrl,
    // Given none, iOS may apply a minute of its own. The stall timer is what ends a request.
    timeout: millisecondsInDay,
    // Expo's fetch cannot send a file by its address, so that adapter is left out.
    adapter: ["xhr", "http"],
  });
  axiosRetry(http, {
    retries: 0,
    retryCondition: isNetworkError,
    retryDelay: (attempt, error) => exponentialDelay(attempt - 1, error, FIRST_REPEAT_MS),
  });
  http.interceptors.request.use((request) => {
    request.headers.set(DEVICE_TIME, toInstant(new Date()));
    return request;
  });

  async function followServerClock({ headers, config }: AxiosResponse, sentAt: number) {
    // The time in a slow answer is long past, and a file may come from the HTTP cache.
    if (Math.abs(Date.now() - sentAt) >= TIMEOUT_MS || config.responseType) return;
    const known = session.getState();
    const serverMs = Date.parse(String(headers["x-server-time"]));
    const estimates = [Date.now() + known.clockCorrectionMs, serverNow(known).getTime()];
    if (estimates.every((estimate) => clockCorrection(estimate, serverMs) === 0)) return;
    // The next answer brings the time again, should this write fail.
    await session
      .update({
        clockCorrectionMs: clockCorrection(Date.now(), serverMs),
        clockCheckedAt: Date.now(),
      })
      .catch(log.failed("Saving the clock's error"));
  }

  // Neither a request nor its repeats outlive the session that made it.
  const underWay = new Set<AbortController>();
  runtime.subscribe((now, before) => {
    if (now.token !== before.token) underWay.forEach((call) => call.abort());
  });

  return async (reply, { timeout = TIMEOUT_MS, uploadBytes = 0, outlivesSession, ...request }) => {
    const { token } = runtime.getState();
    const headers = { ...authorization(token), ...request.headers };
    const sentAt = Date.now();
    const call = new AbortController();
    if (!outlivesSession) underWay.add(call);
    const stallTimer = startStallTimer(timeout, uploadBytes, () => call.abort());
    const stopChecks = runtime.subscribe((now, before) => {
      if (now.stallChecks !== before.stallChecks) stallTimer.checkNow();
    });
    const isSessionOver = () => !outlivesSession && runtime.getState().token !== token;
    try {
      const response = await http.request({
        signal: call.signal,
        ...request,
        ...stallTimer.listeners,
        headers,
      });
      const body = reply.safeParse(response.status === 204 ? undefined : response.data);
      // A Wi-Fi portal answers 200 too, but not in our shapes, nor with our headers.
      const isFromServer = body.success || "x-server-time" in response.headers;
      if (isSessionOver() || !isFromServer) throw new ApiError();
      runtime.setState({ isOnline: true });
      await followServerClock(response, sentAt);
      if (!body.success) throw new UnreadableAnswer(request.url, { cause: body.error });
      return body.data;
    } catch (cause) {
      if (cause instanceof UnreadableAnswer) throw cause;
      // What the server told the last user means nothing for the next.
      if (isSessionOver()) throw new ApiError();
      const response = isAxiosError(cause) ? cause.response : undefined;
      const error = new ApiError(response);
      runtime.setState({ isOnline: error.status !== null });
      if (response) await followServerClock(response, sentAt);
      if (token && !outlivesSession && error.problem && !isNewVehicle(error))
        onProblem(error.problem.code);
      throw error;
    } finally {
      stallTimer.stop();
      stopChecks();
      underWay.delete(call);
    }
  };
}
