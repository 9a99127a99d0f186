import { HttpStatusCode } from "axios";

import type { Message, OutgoingMessage, Schemas } from "@/types/resources";
import { computeBackoffDelayMs } from "@/utils/backoff";

import type { DeviceServices } from "../device/types";
import type { ApiError, ErrorCode } from "../http/apiError";
import type { TokenSource } from "../http/client";

const ANSWER_TIMEOUT_MS = 10_000;
const NETWORK_ERROR: ApiError = { code: "network", isFromApi: false };
/** Lets the outbox treat an error frame as it treats the same refusal over HTTP. */
const ERROR_STATUSES: Partial<Record<ErrorCode, number>> = {
  rateLimited: HttpStatusCode.TooManyRequests,
};

type ServerFrame = Schemas["ServerFrame"];

interface ChatListener {
  /** Messages may have been missed before this. */
  onConnected(): void;
  onMessage(message: Message): void;
}

interface PendingRequest {
  isAnswer(frame: ServerFrame): boolean;
  settle(error?: ApiError): void;
}

/** The chat's WebSocket. It reconnects by itself, and carries one request at a time. */
export class ChatSocket {
  private socket: WebSocket | undefined;
  /** The frame to send once the socket opens. */
  private unsentFrame: string | undefined;
  private isOpen = false;
  private listener: ChatListener | undefined;
  private pendingRequest: PendingRequest | undefined;
  private failureCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: TokenSource & { apiUrl: string },
    private readonly createSocket: DeviceServices["createSocket"],
  ) {}

  connect(listener: ChatListener): void {
    this.listener = listener;
    this.openSocket();
  }

  disconnect(): void {
    this.listener = undefined;
    this.dropSocket();
  }

  /** Resolves at the server's ack; rejects with an `ApiError`. */
  sendMessage(message: OutgoingMessage): Promise<void> {
    return this.sendRequest(
      { type: "message", ...message },
      (frame) => frame.type === "ack" && frame.clientId === message.clientId,
    );
  }

  reportMessage(messageId: string): Promise<void> {
    return this.sendRequest(
      { type: "report", messageId },
      (frame) => frame.type === "message" && frame.id === messageId,
    );
  }

  private sendRequest(
    frame: Schemas["ClientFrame"],
    isAnswer: PendingRequest["isAnswer"],
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      // A socket that no longer answers can still look open.
      const timer = setTimeout(() => this.dropSocket(), ANSWER_TIMEOUT_MS);
      const settle = (error?: ApiError): void => {
        clearTimeout(timer);
        this.pendingRequest = undefined;
        this.unsentFrame = undefined;
        return error ? reject(error) : resolve();
      };
      this.pendingRequest = { isAnswer, settle };
      this.unsentFrame = JSON.stringify(frame);
      this.flushFrame();
    });
  }

  private flushFrame(): void {
    if (this.isOpen && this.unsentFrame) {
      this.socket?.send(this.unsentFrame);
      this.unsentFrame = undefined;
    }
  }

  private openSocket(): void {
    if (this.socket || !this.listener) {
      return;
    }
    const token = encodeURIComponent(this.session.getAccessToken());
    const socket = this.createSocket(
      `${this.session.apiUrl.replace(/^http/, "ws")}/ws?token=${token}`,
    );
    this.socket = socket;
    socket.onopen = () => {
      this.isOpen = true;
      this.failureCount = 0;
      this.listener?.onConnected();
      this.flushFrame();
    };
    socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data as string) as ServerFrame);
    socket.onclose = socket.onerror = () => this.dropSocket();
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === "message") {
      this.listener?.onMessage(frame);
    }
    if (frame.type === "error") {
      const status = ERROR_STATUSES[frame.code] ?? HttpStatusCode.Forbidden;
      this.pendingRequest?.settle({ code: frame.code, status, isFromApi: true });
    } else if (this.pendingRequest?.isAnswer(frame)) {
      this.pendingRequest.settle();
    }
  }

  private dropSocket(): void {
    const { socket } = this;
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = socket.onerror = () => undefined;
      socket.close();
    }
    this.socket = undefined;
    this.isOpen = false;
    this.pendingRequest?.settle(NETWORK_ERROR);
    this.scheduleReconnection();
  }

  private scheduleReconnection(): void {
    clearTimeout(this.reconnectTimer);
    if (!this.listener) {
      return;
    }
    this.reconnectTimer = setTimeout(() => {
      // The server closes a socket when its token expires, so each reconnection takes a new one.
      this.session
        .refreshTokens()
        .then(() => this.openSocket())
        .catch(() => this.scheduleReconnection());
    }, computeBackoffDelayMs(++this.failureCount));
  }
}
