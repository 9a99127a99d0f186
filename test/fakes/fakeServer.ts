import axios, { AxiosError } from "axios";

import { createTokenResponse } from "../factories/accounts";

export const API_URL = "https://tierce.test";

/** A handler throws this to answer with an error status. Without `code` it is a proxy's page. */
export class HttpFailure {
  constructor(status, code) {
    this.status = status;
    this.data = code ? { code, detail: code } : "<html>";
  }
}

export function failWith(status, code) {
  return () => {
    throw new HttpFailure(status, code);
  };
}

export function failWithNetworkError() {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

/** Answers the requests of every axios client created after it. An unknown route gets 404. */
export class FakeServer {
  requests = [];

  /** `handlers` maps `"POST /attempts"` to a function of the request that returns the body. */
  constructor(handlers = {}) {
    this.handlers = {
      "POST /auth/login": () => createTokenResponse(),
      "POST /auth/refresh": () => createTokenResponse(),
      "POST /auth/logout": () => "",
      ...handlers,
    };
    axios.defaults.adapter = (config) => this.handleRequest(config);
  }

  listRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  findHandler(route) {
    return this.handlers[route] ?? failWith(404, "notFound");
  }

  async handleRequest(config) {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      params: config.params,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    const handler = this.findHandler(request.route);
    try {
      return { status: 200, data: await handler(request), headers: {}, config };
    } catch (error) {
      throw error instanceof HttpFailure
        ? new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, config, null, {
            ...error,
            headers: {},
            config,
          })
        : error;
    }
  }
}
